import { configure } from '@testing-library/react-native';

// Firestore listeners and timers update the app at any moment, so updates cannot be wrapped in act().
const logConsoleError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act(')) logConsoleError(message, ...details);
};

// Nothing is laid out under Jest. These give the screen and the lists the size of a phone.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// The first call of a Cloud Function starts a process.
configure({ asyncUtilTimeout: 30_000 });

// Loading and rendering can block the event loop past a server's keep-alive timeout. Node would then
// send the next request on a socket that the server has closed.
const sendRequest = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return sendRequest(url, { ...options, headers });
};

// React's development build captures a stack trace for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// The Firestore emulator sometimes corrupts a client's listen stream; see docs/testing.md.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
