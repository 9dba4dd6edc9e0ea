import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/lib/theme/metrics";

/** The buttons that stay below a screen's scrolling content. */
export function ActionDock({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.dock}>{children}</View>;
}

const styles = StyleSheet.create({
  dock: { gap: 4, padding: spacing.gutter },
});
