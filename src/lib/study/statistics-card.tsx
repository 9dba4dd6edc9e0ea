import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Text } from "@/src/lib/components/text";
import type { ColorName } from "@/src/lib/theme/palette";

interface Statistic {
  label: string;
  value: number;
  color?: ColorName;
}

/** Large numbers side by side, each above its label. */
export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value, color = "accent" }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.statistic}
        >
          <Text variant="heading" color={color}>
            {t("study.number", { value })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, paddingVertical: 12 },
  statistic: { flexGrow: 1, alignItems: "center", minWidth: "30%", paddingHorizontal: 4 },
});
