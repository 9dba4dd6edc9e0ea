import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { OverlayHost } from "@/src/lib/components/overlay";
import { ToastHost } from "@/src/lib/components/toast";

import { BackgroundTasks } from "./background-tasks";

// The sheet animates itself, over the screen that it leaves visible.
const LOOKUP_SHEET_OPTIONS = {
  presentation: "containedTransparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
} as const;

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(menu)" />
          <Stack.Screen name="lookup" options={LOOKUP_SHEET_OPTIONS} />
        </Stack>
      </OverlayHost>
      <ToastHost />
      <BackgroundTasks />
    </GestureHandlerRootView>
  );
}
