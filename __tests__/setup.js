jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('./support/MockModal'),
);

// The latest react-native-modal still reads InteractionManager, which warns with a long stack in every suite.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual(
    'react-native/Libraries/Utilities/warnOnce',
  ).default;
  return {
    __esModule: true,
    default: (key, message) =>
      key === 'interaction-manager-deprecated' || warnOnce(key, message),
  };
});

// React captures a stack for every element. At Jest's limit of 100 frames that is a seventh of a screen test.
Error.stackTraceLimit = 10;
