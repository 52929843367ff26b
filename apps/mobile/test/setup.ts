import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The Node.js build of axios would send the stub server's requests to a proxy named in the environment.
process.env.no_proxy = '127.0.0.1';
