import { format } from 'node:util';
import { ScrollView } from 'react-native';

// expo-router's testing library installs Reanimated's incomplete mock under this module name.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Metro bundles this module from its source. The precompiled build, which Jest would pick, has
// lost the markers of its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The mocked ScrollView has no native view, but a sortable list subscribes to one by its tag.
ScrollView.prototype.getScrollableNode = () => 1;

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
