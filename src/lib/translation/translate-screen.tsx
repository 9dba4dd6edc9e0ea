import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BackButtonListener } from "@/src/lib/components/back-button-listener";
import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { RoundButton } from "@/src/lib/components/round-button";
import { Screen } from "@/src/lib/components/screen";
import { TabTopBar } from "@/src/lib/components/top-bar";
import { spacing } from "@/src/lib/theme/metrics";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { TranslationEditor } from "./translation-editor";
import { TranslationResult } from "./translation-result";
import { useTranslator } from "./use-translator";

interface TranslateScreenProps {
  /** The chips that select the fields whose meanings are preferred. */
  fieldChips: ReactNode;
}

export function TranslateScreen({ fieldChips }: TranslateScreenProps): ReactElement {
  const { t } = useTranslation();
  const { namespace } = useUserData();
  return (
    <Screen hasTabBar>
      <TabTopBar title={t("translation.title")}>
        <IconButton
          icon="history"
          label={t("translation.history.title")}
          onPress={() => router.navigate("/translation-history")}
        />
      </TabTopBar>
      {/* The key removes an account's text from the screen at sign-out. */}
      <TranslateContent key={namespace} fieldChips={fieldChips} />
    </Screen>
  );
}

function TranslateContent({ fieldChips }: TranslateScreenProps): ReactElement {
  const { t } = useTranslation();
  const translator = useTranslator();
  const { request, changeText, pasteText } = translator;
  if (!request.result) return <TranslationEditor translator={translator} fieldChips={fieldChips} />;
  return (
    <>
      <BackButtonListener onPress={request.reset} />
      <TranslationResult translation={request.result} onEdit={request.reset} />
      <View style={styles.actions}>
        <RoundButton
          icon="content-paste"
          label={t("translation.result.pasteNew")}
          onPress={pasteText}
        />
        <Button
          icon="plus"
          label={t("translation.result.startNew")}
          onPress={() => changeText("")}
          style={styles.newButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  newButton: { flex: 1 },
});
