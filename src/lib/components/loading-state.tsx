import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { Card } from "./card";

const PULSE_DURATION_MS = 800;

/** A card of pulsing placeholder rows, shown where content is about to appear. */
export function LoadingState({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().divider;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label={t("common.loading")}>
      <Animated.View style={[styles.rows, pulseStyle]}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.title, { backgroundColor }]} />
            <View style={[styles.subtitle, { backgroundColor }]} />
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 24 },
  row: { gap: 9 },
  title: { width: "42%", height: 16, borderRadius: radii.tag },
  subtitle: { width: "76%", height: 12, borderRadius: radii.tag },
});
