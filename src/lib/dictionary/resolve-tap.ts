import { listWords, type TextToken, trimPunctuation } from "@/src/lib/text/tokenizer";

import { FormIndex } from "./form-index";
import type { Pack } from "./pack";
import { PackSet } from "./pack-set";
import { isResolvedPhrase, MAX_PHRASE_WORD_COUNT, resolveForms } from "./resolve-words";

// Search keys ignore dashes, so without this a phrase could span two clauses.
const CLAUSE_BREAK = /[—―]|\s[–-]|--/;

export interface TapResolution {
  /** The tapped word as the text has it, with its offsets. */
  token: TextToken;
  /** The headword to open. It is the tapped word itself if no pack has an entry. */
  headword: string;
  /** The base form of the tapped word. If it differs from `headword`, link to it. */
  lemma: string | null;
  /** The headword of the longest dictionary phrase around the tapped word. */
  phrase: string | null;
}

/** Resolves a tap at the UTF-16 `offset` of `text`. Returns null if no English word is there. */
export async function resolveTap(
  packs: readonly Pack[],
  text: string,
  offset: number,
): Promise<TapResolution | null> {
  const words = listWords(text);
  const token = words.find(({ start, end }) => start <= offset && offset < end);
  if (!token) {
    return null;
  }

  const readings = listReadings(text, token);
  const spans = listSpans(text, words, words.indexOf(token));
  const resolved = await resolveForms(new FormIndex(new PackSet(packs)), [...readings, ...spans]);
  const word = resolved.slice(0, readings.length).find((reading) => reading !== null);
  const phrase = resolved.slice(readings.length).find(isResolvedPhrase);
  return {
    token,
    headword: word?.entry.headword ?? token.text,
    lemma: word?.lemma ?? null,
    phrase: phrase?.entry.headword ?? null,
  };
}

/** A dot beside a word may or may not be part of it: "etc.", ".NET", "runtime.". */
function listReadings(text: string, token: TextToken): string[] {
  const abbreviation = text[token.end] === "." ? [`${token.text}.`] : [];
  return [token.text, ...abbreviation, trimPunctuation(token.text)];
}

/** Returns the runs of two or more words around `words[tappedIndex]`, the longest first. */
function listSpans(text: string, words: readonly TextToken[], tappedIndex: number): string[] {
  const minIndex = Math.max(0, tappedIndex - MAX_PHRASE_WORD_COUNT + 1);
  return words
    .slice(minIndex, tappedIndex + 1)
    .flatMap((firstWord, index) =>
      words
        .slice(tappedIndex, minIndex + index + MAX_PHRASE_WORD_COUNT)
        .filter((lastWord) => lastWord !== firstWord)
        .map((lastWord) => text.slice(firstWord.start, lastWord.end)),
    )
    .filter((span) => !CLAUSE_BREAK.test(span))
    .sort((left, right) => right.length - left.length);
}
