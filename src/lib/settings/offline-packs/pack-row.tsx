import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { formatSize } from "@/src/lib/packs/format-size";
import { usePackSummary } from "@/src/lib/packs/use-packs";

import { PackActionButton } from "./pack-action-button";
import { PackStatusLine } from "./pack-status-line";

interface PackRowProps {
  title: string;
  /** Replaced by the download status when there is one. */
  subtitle: string;
  dictionaries: readonly Dictionary[];
  leading?: ReactNode;
  onPress?: () => void;
}

/** A field or a single dictionary, with its status and next action. */
export function PackRow({
  title,
  subtitle,
  dictionaries,
  leading,
  onPress,
}: PackRowProps): ReactElement {
  const { t } = useTranslation();
  const summary = usePackSummary(dictionaries);
  const { status, installedCount, nextDownloadBytes } = summary;
  const idleText =
    status === "missing" && installedCount > 0
      ? t("packs.status.partial", {
          installedCount,
          totalCount: dictionaries.length,
          size: formatSize(nextDownloadBytes),
        })
      : subtitle;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text>{title}</Text>
        <PackStatusLine summary={summary} idleText={idleText} />
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      <PackActionButton name={title} dictionaries={dictionaries} summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the button wraps below the content.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 8,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexBasis: "62%",
    gap: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
