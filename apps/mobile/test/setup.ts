import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The Node.js build of axios would send the stub server's requests to a proxy named in the environment.
process.env.no_proxy = '127.0.0.1';

// A warning fails its test. A test that expects one replaces the console method with `jest.spyOn`.
const warnings: string[] = [];
console.warn = console.error = (...values) => warnings.push(format(...values));

afterEach(() => {
  if (warnings.length > 0) throw new Error(`Unexpected console output:\n${warnings.splice(0).join('\n\n')}`);
});
