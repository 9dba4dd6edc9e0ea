import { useMutation } from "@tanstack/react-query";
import { getStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useApi } from "@/src/lib/api/use-api";
import { useSelectedFieldIds } from "@/src/lib/catalogue/use-selected-fields";
import { showErrorToast, showToast } from "@/src/lib/components/toast";
import {
  type RetryableRequest,
  useRetryableRequest,
} from "@/src/lib/components/use-retryable-request";
import { useReceivedText } from "@/src/lib/lookup/text-handoff";

import { useHistory } from "./history/use-history";
import { isTranslatable, translateText, type Translation } from "./translation";
import { useDraft } from "./use-draft";

export interface Translator {
  text: string;
  request: RetryableRequest<string, Translation>;
  /** Sets `text` and discards the result, which belongs to the previous text. */
  changeText: (text: string) => void;
  /** Empties `text` and offers to undo that. */
  clearText: () => void;
  /** Sets `text`, and translates it unless it is empty or too long. */
  submitText: (text: string) => void;
  /** Appends the clipboard's text to an untranslated draft, or else translates it at once. */
  pasteText: () => void;
}

/** The state of the Translate tab. Text sent from another screen or app is translated at once. */
export function useTranslator(): Translator {
  const { t } = useTranslation();
  const api = useApi();
  const fieldIds = useSelectedFieldIds().value;
  const { addTranslation } = useHistory();
  const { text, setText, markTranslated } = useDraft();
  const request = useRetryableRequest(
    (submittedText: string) => translateText(api, { text: submittedText, fieldIds }),
    (translation) => {
      addTranslation(translation);
      markTranslated();
    },
  );
  const hasUntranslatedDraft = text !== "" && !request.result;

  function changeText(newText: string): void {
    setText(newText);
    request.reset();
  }

  function offerUndo(message: string): void {
    showToast(message, { label: t("common.undo"), onPress: () => changeText(text) });
  }

  function clearText(): void {
    changeText("");
    offerUndo(t("translation.editor.cleared"));
  }

  function submitText(newText: string): void {
    changeText(newText);
    Keyboard.dismiss();
    if (isTranslatable(newText)) request.send(newText.trim());
  }

  const clipboard = useMutation({
    mutationFn: () => getStringAsync(),
    onSuccess: (pastedText) => {
      if (pastedText === "") showToast(t("translation.editor.clipboardEmpty"));
      // The server joins single line breaks, so a sentence copied in two parts stays whole.
      else if (hasUntranslatedDraft) changeText(`${text}\n${pastedText}`);
      else submitText(pastedText);
    },
    onError: (error) => showErrorToast(error),
  });

  useReceivedText("translate", (receivedText) => {
    submitText(receivedText);
    if (hasUntranslatedDraft && text !== receivedText) offerUndo(t("translation.editor.replaced"));
  });

  return { text, request, changeText, clearText, submitText, pasteText: () => clipboard.mutate() };
}
