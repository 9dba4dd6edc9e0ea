import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

type TextTarget = "search" | "translate";

const TARGET_PATHS = { search: "/", translate: "/translate" } as const;

// A route parameter would not do: sending the same text twice must fill the input twice.
const usePendingText = create<Record<TextTarget, string | null>>(() => ({
  search: null,
  translate: null,
}));

/** Closes the screens above the tabs, shows the tab `target` and puts `text` into its input. */
export function sendTextTo(target: TextTarget, text: string): void {
  usePendingText.setState({ [target]: text });
  if (router.canDismiss()) router.dismissAll();
  router.navigate(TARGET_PATHS[target]);
}

/** Calls `callback` once for each text sent to `target`. */
export function useReceivedText(target: TextTarget, callback: (text: string) => void): void {
  const text = usePendingText((pendingText) => pendingText[target]);
  const onText = useEffectEvent(callback);
  useEffect(() => {
    if (text === null) return;
    usePendingText.setState({ [target]: null });
    onText(text);
  }, [target, text]);
}
