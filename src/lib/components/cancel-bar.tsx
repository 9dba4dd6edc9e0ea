import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useBackButton } from "@/src/lib/platform/use-back-button";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface CancelBarProps {
  title: string;
  /** Also called by Android's back button. */
  onCancel: () => void;
  children?: ReactNode;
}

/** Replaces the top bar while a screen is in a temporary mode, such as a selection. */
export function CancelBar({ title, onCancel, children }: CancelBarProps): ReactElement {
  const { t } = useTranslation();
  useBackButton(onCancel);
  return (
    <View aria-live="polite" style={styles.bar}>
      <IconButton icon="close" label={t("common.cancel")} onPress={onCancel} />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: 54, paddingHorizontal: 8 },
  title: { flex: 1, paddingHorizontal: 8 },
});
