import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { View } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest set-up leaves the component undefined in this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

// A dropdown opens only after it has been measured.
View.prototype.measureInWindow = (onMeasure) => onMeasure(16, 100, 358, 52);

// Long enough for a query to time out twice.
configure({ asyncUtilTimeout: 15_000 });

// Responses from the simulator update state at any moment, so act() cannot enclose every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
