import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BackButtonListener } from "@/src/lib/components/back-button-listener";
import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { Screen } from "@/src/lib/components/screen";
import { TabTopBar } from "@/src/lib/components/top-bar";
import { spacing } from "@/src/lib/theme/metrics";

import { TranslationEditor } from "./translation-editor";
import { TranslationResult } from "./translation-result";
import { useTranslator } from "./use-translator";

interface TranslateScreenProps {
  /** The chips that select the fields whose meanings are preferred. */
  fieldChips: ReactNode;
}

export function TranslateScreen({ fieldChips }: TranslateScreenProps): ReactElement {
  const { t } = useTranslation();
  const translator = useTranslator();
  const { request, changeText } = translator;
  return (
    <Screen hasTabBar>
      <TabTopBar title={t("translation.title")}>
        <IconButton
          icon="history"
          label={t("translation.history.title")}
          onPress={() => router.navigate("/translation-history")}
        />
      </TabTopBar>
      {request.result ? (
        <>
          <BackButtonListener onPress={request.reset} />
          <TranslationResult translation={request.result} onEdit={request.reset} />
          <Button
            icon="plus"
            label={t("translation.result.startNew")}
            onPress={() => changeText("")}
            style={styles.newButton}
          />
        </>
      ) : (
        <TranslationEditor translator={translator} fieldChips={fieldChips} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  newButton: { marginHorizontal: spacing.gutter, marginVertical: 8 },
});
