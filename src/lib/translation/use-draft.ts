import { useEffect, useState } from "react";
import { z } from "zod";

import { runInBackground } from "@/src/lib/log/log";
import { useStoredValue } from "@/src/lib/platform/use-stored-value";
import { useUserData } from "@/src/lib/user-data/use-user-data";

const SAVE_DELAY_MS = 500;

interface Draft {
  text: string;
  setText: (text: string) => void;
  /** Keeps `text` on screen, but no longer restores it after a restart. */
  markTranslated: () => void;
}

/** The editor's text. Until it is translated, it survives a restart. */
export function useDraft(): Draft {
  const { value: savedText = "", update } = useStoredValue({
    key: `${useUserData().namespace}/translation-draft`,
    schema: z.string(),
    initialValue: "",
  });
  const [edit, setEdit] = useState<{ text: string; isTranslated: boolean } | null>(null);

  useEffect(() => {
    if (edit === null) return;
    const saveDraft = () => update(() => (edit.isTranslated ? "" : edit.text));
    const timer = setTimeout(() => runInBackground("save draft", saveDraft()), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [edit, update]);

  return {
    text: edit?.text ?? savedText,
    setText: (text) => setEdit({ text, isTranslated: false }),
    markTranslated: () => setEdit((current) => current && { ...current, isTranslated: true }),
  };
}
