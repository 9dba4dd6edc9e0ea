import { useState } from "react";
import { z } from "zod";

import { runInBackground } from "@/src/lib/log/log";
import { useStoredValue } from "@/src/lib/platform/use-stored-value";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { MAX_SIZE_BYTES } from "./limits";

const draftSchema = z.string();

/** The typed or pasted list. It is kept on the device, so leaving the screen loses nothing. */
export function useDraft(): [string, (text: string) => void] {
  const { value: storedText, update } = useStoredValue({
    key: `${useUserData().namespace}/word-list-draft`,
    schema: draftSchema,
    initialValue: "",
  });
  const [editedText, setEditedText] = useState<string>();

  function setDraft(text: string): void {
    setEditedText(text);
    if (text.length > MAX_SIZE_BYTES) return;
    const saving = update(() => text);
    runInBackground("save word list draft", saving);
  }

  return [editedText ?? storedText ?? "", setDraft];
}
