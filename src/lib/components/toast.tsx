import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { describeError } from "@/src/lib/api/describe-error";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";
import { i18n } from "@/src/lib/i18n/i18n";
import { logError } from "@/src/lib/log/log";
import { radii, spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 3_000;
const DURATION_WITH_ACTION_MS = 7_000;
/** Clears the tab bar and the controls that screens dock at the bottom. */
const BOTTOM_OFFSET = 164;
const KEYBOARD_OFFSET = 108;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` briefly, replacing the current toast. */
export function showToast(message: string, action?: Toast["action"]): void {
  useToastStore.setState({ toast: { message, action } });
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast(describeError(error), onRetry && { label: i18n.t("common.retry"), onPress: onRetry });
}

/** Runs `save`. If it rejects, shows a toast whose action runs it again. */
export function saveWithRetryToast(save: () => Promise<unknown>): void {
  save().catch((error: unknown) => {
    logError("save", error);
    showToast(i18n.t("common.errors.saveFailed"), {
      label: i18n.t("common.retry"),
      onPress: () => saveWithRetryToast(save),
    });
  });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  const bottom = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET);
  return toast && <ToastBar {...toast} bottom={bottom} />;
}

function ToastBar({ message, action, bottom }: Toast & { bottom: number }): ReactElement {
  const backgroundColor = useColors().inverseSurface;
  return (
    <Animated.View entering={FadeIn} style={[styles.toast, { bottom, backgroundColor }]}>
      <Text role="alert" variant="label" color="inverseText" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="inverseAccent" isBold isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.card,
    pointerEvents: "box-none",
  },
  message: { flex: 1, paddingVertical: 14, pointerEvents: "none" },
});
