import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/lib/theme/metrics";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ShortcutTileProps {
  icon: IconName;
  title: string;
  value: string;
  /** `value` in words, for screen readers. */
  valueLabel: string;
  onPress: () => void;
}

/** A small card that opens another screen and shows one count from it. */
export function ShortcutTile({
  icon,
  title,
  value,
  valueLabel,
  onPress,
}: ShortcutTileProps): ReactElement {
  return (
    <Touchable aria-label={`${title}, ${valueLabel}`} onPress={onPress} style={styles.target}>
      <Card style={styles.tile}>
        <Icon name={icon} color="accent" />
        <Text style={styles.title}>{title}</Text>
        <Text color="secondaryText">{value}</Text>
      </Card>
    </Touchable>
  );
}

/** Sets two tiles side by side, or one above the other where they do not fit. */
export function ShortcutRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.cardGap },
  target: { flexGrow: 1, minWidth: "48%" },
  tile: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexGrow: 1 },
});
