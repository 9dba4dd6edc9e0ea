import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { runInBackground, useLogLines } from "@/src/lib/log/log";

import { Button } from "./button";
import { Card } from "./card";
import { Text } from "./text";

/** The app version and the error log, with a button that copies both. */
export function LogPanel(): ReactElement {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const versionLine = `Gewu ${Constants.expoConfig?.version} (${Platform.OS} ${Platform.Version})`;
  const text = [versionLine, ...useLogLines()].join("\n");
  return (
    <Card style={styles.panel}>
      <Button
        variant="tonal"
        isCompact
        icon={isCopied ? "check" : "content-copy"}
        label={isCopied ? t("common.copied") : t("common.copyLog")}
        style={styles.copyButton}
        onPress={() => runInBackground("copy log", setStringAsync(text).then(setIsCopied))}
      />
      <Text selectable variant="caption" color="secondaryText">
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
  copyButton: { alignSelf: "flex-start" },
});
