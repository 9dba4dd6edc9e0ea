import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/lib/components/icon-button";
import { navigateBack } from "@/src/lib/components/navigate-back";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Text } from "@/src/lib/components/text";

interface SessionBarProps {
  finishedCount: number;
  totalCount: number;
  canUndo: boolean;
  onUndo: () => void;
}

export function SessionBar({
  finishedCount,
  totalCount,
  canUndo,
  onUndo,
}: SessionBarProps): ReactElement {
  const { t } = useTranslation();
  const position = Math.min(finishedCount + 1, totalCount);
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t("study.session.leave")} onPress={navigateBack} />
      <View style={styles.progress}>
        <ProgressBar fraction={finishedCount / totalCount} label={t("study.session.progress")} />
      </View>
      <Text variant="label" color="secondaryText" style={styles.position}>
        {t("study.fraction", { part: position, total: totalCount })}
      </Text>
      <IconButton icon="undo" label={t("common.undo")} disabled={!canUndo} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 54, paddingHorizontal: 8 },
  progress: { flex: 1 },
  position: { marginLeft: 8, fontWeight: "500", fontVariant: ["tabular-nums"] },
});
