import { focusManager, onlineManager } from "@tanstack/react-query";
import { useNetworkState } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Tells TanStack Query when the device is online and when the app is in the foreground. */
export function useQueryLifecycle(): void {
  // isInternetReachable probes hosts that mainland networks block, so only the link is checked.
  const { isConnected = true } = useNetworkState();

  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
    });
    return () => subscription.remove();
  }, []);
}
