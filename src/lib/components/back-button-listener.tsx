import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { useBackButton } from "@/src/lib/platform/use-back-button";

interface BackButtonListenerProps {
  onPress: () => void;
}

/** Handles Android's back button while it is mounted and its screen is the focused one. */
export function BackButtonListener({ onPress }: BackButtonListenerProps): ReactElement | null {
  return useIsFocused() ? <FocusedListener onPress={onPress} /> : null;
}

function FocusedListener({ onPress }: BackButtonListenerProps): null {
  useBackButton(onPress);
  return null;
}
