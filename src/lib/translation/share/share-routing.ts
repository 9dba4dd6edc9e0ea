import type { TextHandoff } from "@/src/lib/lookup/text-handoff";
import { countCodePoints } from "@/src/lib/text/code-points";

/** expo-sharing opens the app with this link when another app shares text. */
const SHARE_LINK = /^[\w+.-]+:\/\/expo-sharing\/?$/;
const MAX_TERM_WORD_COUNT = 4;
const MAX_TERM_LENGTH = 60;
/** What a selection picks up around a term. It excludes the characters of "C#" and ".NET". */
const SURROUNDING_PUNCTUATION = /^["“‘]+|["”’,;:，。；：]+$/g;
const SENTENCE_ENDING = /[a-z]{2}[.!?]$/;

export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_LINK.test(path) ? "/share" : path;
}

/** Sends a word or a short term to Search, and anything else to Translate. */
export function routeSharedText(text: string): TextHandoff {
  const words = text.trim().split(/\s+/);
  const term = words.join(" ").replace(SURROUNDING_PUNCTUATION, "");
  const isShort = words.length <= MAX_TERM_WORD_COUNT && countCodePoints(term) <= MAX_TERM_LENGTH;
  const hasEnding = SENTENCE_ENDING.test(term);
  const isSentence = hasEnding && words.length > 1 && /^[A-Z]/.test(term);
  if (!isShort || isSentence) return { target: "translate", text };
  return { target: "search", text: hasEnding ? term.slice(0, -1) : term };
}
