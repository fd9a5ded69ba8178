import { format } from 'node:util';

// expo-router's testing library installs Reanimated's incomplete mock under this module name.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

let consoleMessages = [];

function recordConsoleMessage(...values) {
  consoleMessages.push(format(...values));
}

// Throwing from the console call would let the code under test catch the failure.
console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

afterEach(() => {
  const messages = consoleMessages;
  consoleMessages = [];
  if (messages.length > 0) {
    throw new Error(`Expected no console warning or error, got:\n${messages.join('\n')}`);
  }
});
