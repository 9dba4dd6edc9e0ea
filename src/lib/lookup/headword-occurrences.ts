import type { Inflection } from "@/src/lib/dictionary/entry-types";
import { guessLemmas } from "@/src/lib/text/lemma-guesses";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { listWords } from "@/src/lib/text/tokenizer";

export interface HeadwordForms {
  headword: string;
  /** Needed only for irregular forms. */
  inflections?: readonly Inflection[];
}

/** Returns the start offsets of the words of `text` that spell the headword or a form of it. */
export function findHeadwordOffsets(
  text: string,
  { headword, inflections = [] }: HeadwordForms,
): Set<number> {
  const words = listWords(text);
  const forms = [headword, ...inflections.map(({ form }) => form)];
  const matchingWords = forms
    .map(listWords)
    .flatMap((formWords) =>
      words
        .map((_, startIndex) => words.slice(startIndex, startIndex + formWords.length))
        .filter((run) =>
          formWords.every(({ text }, index) => isFormOf(run[index]?.text ?? "", text)),
        ),
    )
    .flat();
  return new Set(matchingWords.map(({ start }) => start));
}

function isFormOf(word: string, baseWord: string): boolean {
  return [word, ...guessLemmas(word)].map(buildSearchKey).includes(buildSearchKey(baseWord));
}
