import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { OverlayHost } from "@/src/lib/components/overlay";
import { ToastHost } from "@/src/lib/components/toast";

import { BackgroundTasks } from "./background-tasks";

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(menu)" />
        </Stack>
      </OverlayHost>
      <ToastHost />
      <BackgroundTasks />
    </GestureHandlerRootView>
  );
}
