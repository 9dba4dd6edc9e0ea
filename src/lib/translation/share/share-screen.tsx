import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";

import { LoadingState } from "@/src/lib/components/loading-state";
import { navigateBack } from "@/src/lib/components/navigate-back";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import { useServices } from "@/src/lib/platform/services";
import { useDeviceSettings } from "@/src/lib/settings/device-settings";

import { routeSharedText } from "./share-routing";

/** Forwards the text that another app shared to Search or Translate, and closes itself. */
export function ShareScreen(): ReactElement {
  const { sharedText } = useServices();
  const { hasCompletedFirstRun } = useDeviceSettings().settings;

  useFocusEffect(
    useCallback(() => {
      const { target, text } = routeSharedText(sharedText.consumeText());
      if (text !== "") sendTextTo(target, text);
      if (text === "" || !hasCompletedFirstRun) navigateBack();
    }, [sharedText, hasCompletedFirstRun]),
  );

  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>
        <LoadingState />
      </ScreenScrollView>
    </Screen>
  );
}
