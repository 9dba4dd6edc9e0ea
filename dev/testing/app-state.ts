import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Call it before rendering. Returns a function that moves the app to the given state. */
export function mockAppState(): (state: AppStateStatus) => Promise<void> {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
}
