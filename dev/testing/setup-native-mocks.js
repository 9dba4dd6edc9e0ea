const { format } = require("node:util");

// The mocks that the native libraries ship for Jest.
require("react-native-gesture-handler/jestSetup");
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => {
  const shippedMock = require("@gorhom/bottom-sheet/mock");
  // The shipped mock never reports that the sheet has closed.
  class BottomSheet extends shippedMock.default {
    forceClose() {
      this.props.onClose();
    }
  }
  return { __esModule: true, ...shippedMock, default: BottomSheet };
});

// expo-network ships no mock. Tests go offline through onlineManager and FakeServer.mode.
jest.mock("expo-network", () => ({ useNetworkState: () => ({ isConnected: true }) }));

// expo-router's renderRouter turns fake timers on, so every phone test starts with them.
// A fixed local noon keeps the results independent of the real date and time of day.
beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-01T12:00") }));
afterEach(() => jest.clearAllTimers());

// expo-router/drawer still imports InteractionManager.
const KNOWN_WARNING = "InteractionManager has been deprecated";

// Any other console error or warning fails the test during which it was printed.
const consoleProblems = [];
console.error = console.warn = (...values) => {
  const message = format(...values);
  if (!message.startsWith(KNOWN_WARNING)) consoleProblems.push(new Error(message));
};
afterEach(() => {
  const [firstProblem] = consoleProblems.splice(0);
  if (firstProblem) throw firstProblem;
});
