import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/src/lib/components/offline-banner";
import { RoundButton } from "@/src/lib/components/round-button";
import { RoundButtonRow } from "@/src/lib/components/round-button-row";
import { useKeyboardHeight } from "@/src/lib/hooks/use-keyboard-height";
import { spacing } from "@/src/lib/theme/metrics";

import { CountedTextArea } from "./counted-text-area";
import { SampleSentences } from "./sample-sentences";
import { isTranslatable } from "./translation";
import type { Translator } from "./use-translator";

interface TranslationEditorProps {
  translator: Translator;
  fieldChips: ReactNode;
}

export function TranslationEditor({
  translator: { text, request, changeText, clearText, submitText, pasteText },
  fieldChips,
}: TranslationEditorProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardOpen = useKeyboardHeight() > 0;

  return (
    <>
      <View style={styles.content}>
        <CountedTextArea
          value={text}
          autoFocus={isTranslatable(text) && !request.isPending}
          onChangeText={changeText}
        />
        {text === "" && !isKeyboardOpen && <SampleSentences onSelect={submitText} />}
        <OfflineBanner request={request} detail={t("translation.editor.offlineHint")} />
      </View>
      {!isKeyboardOpen && <View style={styles.fieldChips}>{fieldChips}</View>}
      <RoundButtonRow
        isPending={request.isPending}
        submitButton={{
          icon: "arrow-right",
          label: t("translation.editor.submit"),
          disabled: !isTranslatable(text),
          onPress: () => submitText(text),
        }}
      >
        {/* The return key inserts a line break, and the open keyboard hides the tab bar. */}
        {isKeyboardOpen && (
          <RoundButton
            icon="keyboard-close"
            label={t("translation.editor.hideKeyboard")}
            onPress={() => Keyboard.dismiss()}
          />
        )}
        <RoundButton
          icon="content-paste"
          label={t("translation.editor.paste")}
          onPress={pasteText}
        />
        <RoundButton
          icon="close"
          label={t("translation.editor.clear")}
          disabled={text === ""}
          onPress={clearText}
        />
      </RoundButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
  fieldChips: { paddingTop: 6 },
});
