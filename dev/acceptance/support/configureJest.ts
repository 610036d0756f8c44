import { format } from 'node:util';
import '../../testing/configurePropertyTests';

jest.mock('@/global.css', () => ({}));
jest.mock('@dev-plugins/react-query', () => ({ useReactQueryDevTools: () => undefined }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// React captures a stack trace for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
// React reads the time for each component. The preset's mock function would record every call.
performance.now = Date.now;

// A warning from React, React Navigation or Redux fails the test that caused it.
const warnings: string[] = [];

// @react-navigation/stack and react-native-modal still use this API.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

function recordWarning(...values: unknown[]) {
  const warning = format(...values);
  if (!LIBRARY_WARNING_PATTERN.test(warning)) warnings.push(warning);
}

Object.assign(console, { warn: recordWarning, error: recordWarning });

afterEach(() => {
  expect(warnings.splice(0)).toEqual([]);
});
