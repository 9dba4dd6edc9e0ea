import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/src/lib/theme/theme";

const BAR_COUNT = 27;
const BAR_WIDTH = 5;
const METER_HEIGHT = 96;

/** Draws the latest of `levels`, each from 0 to 1, as bars that move to the left. */
export function LevelMeter({ levels }: { levels: number[] }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels.at(index - BAR_COUNT);
        const height = Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT);
        const backgroundColor = level === undefined ? colors.accentMuted : colors.accentFill;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "center", gap: 4, height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
