import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/lib/theme/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View
        style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accentFill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: "hidden" },
});
