import { configure } from '@testing-library/react-native';

// Each mock is the one that its library publishes.
jest.mock('@lodev09/react-native-true-sheet', () =>
  require('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With a cold cache, a wait includes the transformation of each module that is first used during it.
configure({ asyncUtilTimeout: 60000 });

// The tests use a real server, whose replies and socket events arrive outside any act() scope.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// React captures a stack for every element in development, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
