import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/lib/theme/metrics";

/** Buttons that share a row below a list, or stack where they do not fit. */
export function ButtonDock({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.dock}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: "row", flexWrap: "wrap", gap: 8, padding: spacing.gutter },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
