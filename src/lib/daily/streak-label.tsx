import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { textVariants } from "@/src/lib/theme/metrics";

import { useStreak } from "./use-streak";

export function StreakLabel({ variant }: { variant: "caption" | "title" }): ReactElement | null {
  const { t } = useTranslation();
  const count = useStreak();
  if (count === undefined) return null;
  return (
    <View style={styles.label}>
      <Icon name="fire" size={textVariants[variant].lineHeight} color="warning" />
      <Text variant={variant} color="warning" style={styles.text}>
        {count === 0 ? t("daily.startStreak") : t("daily.streak", { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: 2 },
  text: { flexShrink: 1, fontWeight: "500" },
});
