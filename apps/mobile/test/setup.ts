import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The preset's native module lacks Android's effects.
jest.mock('expo-haptics');

// The Node.js build of axios would send the stub server's requests to a proxy named in the environment.
process.env.no_proxy = '127.0.0.1';

/** Caused by Jest's lack of native views and of the libraries' source builds, not by the app. */
const ENVIRONMENT_WARNING_PATTERN = /Some of the callbacks in the gesture are worklets|animatedRef is not initialized/;

// A warning fails its test. A test that expects one replaces the console method with `jest.spyOn`.
const messages: string[] = [];
console.warn = console.error = (...values) => messages.push(format(...values));

afterEach(() => {
  const warnings = messages.splice(0).filter(message => !ENVIRONMENT_WARNING_PATTERN.test(message));
  if (warnings.length > 0) throw new Error(`Unexpected console output:\n${warnings.join('\n\n')}`);
});
