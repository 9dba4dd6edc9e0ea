import { useCallback, useEffect, useState } from "react";

export const SEARCH_DEBOUNCE_MS = 250;

export interface SearchInput {
  /** Exactly what was typed: rewriting it would break an input method's composition. */
  text: string;
  /** The trimmed `text` as of the last pause in typing. */
  query: string;
  changeText: (text: string) => void;
  /** Sets `text` and searches for it without the pause. */
  submitText: (text: string) => void;
}

export function useSearchInput(): SearchInput {
  const [text, setText] = useState("");
  const [query, setQuery] = useState("");

  useEffect(() => {
    if (text.trim() === query) return;
    const timeout = setTimeout(() => setQuery(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text, query]);

  const submitText = useCallback((submittedText: string) => {
    setText(submittedText);
    setQuery(submittedText.trim());
  }, []);

  return { text, query, changeText: setText, submitText };
}
