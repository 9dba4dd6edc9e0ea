import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { Text } from "@/src/lib/components/text";
import { listSenses, type MergedEntry } from "@/src/lib/lookup/merged-entry";
import { ModelWrittenMark } from "@/src/lib/lookup/model-written-mark";

export function EntryFooter({ entry }: { entry: MergedEntry }): ReactElement {
  const { t } = useTranslation();
  const hasModelWrittenText = listSenses(entry.entries)
    .flatMap(({ sense }) => [sense, ...sense.examples])
    .some(({ isModelWritten }) => isModelWritten);

  return (
    <View style={styles.footer}>
      {hasModelWrittenText && (
        <View style={styles.legend}>
          <ModelWrittenMark />
          <Text variant="caption" color="secondaryText" style={styles.legendText}>
            {t("entry.modelWrittenNote")}
          </Text>
        </View>
      )}
      <Button
        variant="text"
        isCompact
        icon="flag-outline"
        label={t("entry.reportError")}
        onPress={() => router.push({ pathname: "/feedback", params: { headword: entry.headword } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", paddingTop: 6 },
  legend: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
  legendText: { flexShrink: 1 },
});
