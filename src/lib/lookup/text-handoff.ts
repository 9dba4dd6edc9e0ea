import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

export interface TextHandoff {
  target: "search" | "translate";
  text: string;
}

type TextTarget = TextHandoff["target"];

const TARGET_PATHS = { search: "/", translate: "/translate" } as const;

// A route parameter would not do: sending the same text twice must fill the input twice.
const usePendingHandoff = create<TextHandoff | null>(() => null);

/** Shows the tab `target` with `text` in its input. During the first run, `text` stays pending. */
export function sendTextTo(target: TextTarget, text: string): void {
  usePendingHandoff.setState({ target, text }, true);
}

/** For the tab layout: closes the screens above it and selects the target of each sent text. */
export function useHandoffNavigation(): void {
  const handoff = usePendingHandoff();
  const isFocused = useIsFocused();
  const showTab = useEffectEvent((target: TextTarget) => {
    if (isFocused) router.navigate(TARGET_PATHS[target]);
    else router.dismissTo(TARGET_PATHS[target]);
  });
  useEffect(() => {
    if (handoff) showTab(handoff.target);
  }, [handoff]);
}

/** Calls `callback` once for each text sent to `target`. */
export function useReceivedText(target: TextTarget, callback: (text: string) => void): void {
  const handoff = usePendingHandoff();
  const onText = useEffectEvent(callback);
  useEffect(() => {
    if (handoff?.target !== target) return;
    usePendingHandoff.setState(null, true);
    onText(handoff.text);
  }, [target, handoff]);
}
