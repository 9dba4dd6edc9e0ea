import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/lib/components/icon-button";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";

import type { TranslationRecord } from "./history";
import { useRecordTime } from "./use-record-time";

interface HistoryRowProps {
  record: TranslationRecord;
  onDelete: (record: TranslationRecord) => void;
}

export function HistoryRow({ record, onDelete }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const time = useRecordTime(record);
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          router.navigate({ pathname: "/translation-record", params: { id: record.id } })
        }
        style={styles.texts}
      >
        <Text numberOfLines={2}>{record.sourceEn}</Text>
        <Text variant="label" color="secondaryText" numberOfLines={1}>
          {record.targetZh}
        </Text>
        <Text variant="tag" color="secondaryText">
          {time}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        iconSize={20}
        color="secondaryText"
        label={t("translation.history.delete")}
        onPress={() => onDelete(record)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  texts: { flex: 1, gap: 3, paddingVertical: 12 },
});
