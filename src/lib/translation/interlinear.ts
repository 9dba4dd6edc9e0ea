import { groupBy } from "@/src/lib/dictionary/collections";

import type { Translation, TranslationToken } from "./translation";

/** A token with the punctuation around it, so that no line starts with a comma. */
export interface InterlinearWord {
  token: TranslationToken;
  /** The UTF-16 offset of the token in its sentence. */
  offset: number;
  prefix: string;
  suffix: string;
}

export interface InterlinearSentence {
  text: string;
  targetZh: string;
  words: InterlinearWord[];
}

export function buildInterlinearSentences({
  sentences,
  tokens,
}: Translation): InterlinearSentence[] {
  const tokensBySentence = groupBy(tokens, (token) => token.sentenceIndex);
  return sentences
    .map(({ targetZh }, index) => ({ targetZh, ...joinTokens(tokensBySentence.get(index) ?? []) }))
    .filter(({ words }) => words.length > 0);
}

function joinTokens(tokens: TranslationToken[]): Omit<InterlinearSentence, "targetZh"> {
  const words: InterlinearWord[] = [];
  let text = "";
  let prefix = "";
  for (const token of tokens) {
    const previousWord = words.at(-1);
    const isOpening = /\s$/.test(text) && token.trailingSpace === "" && token !== tokens.at(-1);
    if (token.pos !== "punctuation") {
      words.push({ token, offset: text.length, prefix, suffix: "" });
      prefix = "";
    } else if (previousWord && prefix === "" && !isOpening) {
      previousWord.suffix += token.text;
    } else {
      prefix += token.text;
    }
    text += token.text + token.trailingSpace;
  }
  return { text: text.trimEnd(), words };
}
