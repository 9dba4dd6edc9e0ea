import { Redirect, Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { OverlayHost } from "@/src/lib/components/overlay";
import { ToastHost } from "@/src/lib/components/toast";
import { useDeviceSettings } from "@/src/lib/settings/device-settings";

import { BackgroundTasks } from "./background-tasks";

// The sheet animates itself, over the screen that it leaves visible.
const LOOKUP_SHEET_OPTIONS = {
  presentation: "containedTransparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
} as const;

export function RootLayout(): ReactElement {
  const { hasCompletedFirstRun } = useDeviceSettings().settings;
  return (
    <GestureHandlerRootView>
      <OverlayHost>
        <Stack
          screenOptions={{ headerShown: false }}
          // Home redirects instead of being protected, so a linked screen can still go back to it.
          screenLayout={({ route, children }) =>
            route.name === "(menu)" && !hasCompletedFirstRun ? (
              <Redirect href="/welcome" />
            ) : (
              children
            )
          }
        >
          <Stack.Screen name="(menu)" />
          <Stack.Protected guard={!hasCompletedFirstRun}>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="choose-fields" />
          </Stack.Protected>
          <Stack.Screen name="lookup" options={LOOKUP_SHEET_OPTIONS} />
        </Stack>
      </OverlayHost>
      <ToastHost />
      <BackgroundTasks />
    </GestureHandlerRootView>
  );
}
