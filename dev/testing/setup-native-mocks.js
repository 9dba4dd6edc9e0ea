// The mocks that the native libraries ship for Jest.
require("react-native-gesture-handler/jestSetup");
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// expo-network ships no mock. Tests go offline through onlineManager and FakeServer.mode.
jest.mock("expo-network", () => ({ useNetworkState: () => ({ isConnected: true }) }));

// expo-router's renderRouter turns fake timers on, so every phone test starts with them.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
