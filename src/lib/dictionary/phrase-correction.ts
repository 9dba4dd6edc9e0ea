import { FormIndex } from "./form-index";
import type { PackSet } from "./pack-set";
import { MAX_PHRASE_WORD_COUNT, resolveForms } from "./resolve-words";
import { findAdjacentWords } from "./suggestion-candidates";
import { rankSpellings } from "./suggestion-ranking";

/** Replaces each unknown word of the spelling `phrase` with the likeliest word one edit away. */
export async function correctWords(packSet: PackSet, phrase: string): Promise<string> {
  const words = phrase.split(" ");
  if (words.length < 2 || words.length > MAX_PHRASE_WORD_COUNT) {
    return phrase;
  }
  const resolvedWords = await resolveForms(new FormIndex(packSet), words);
  const correctedWords = await Promise.all(
    words.map(async (word, index) => {
      const entry = resolvedWords[index]?.entry;
      if (entry && !entry.isSuspectedMisspelling) {
        return word;
      }
      return rankSpellings(word, await findAdjacentWords(packSet, word))[0] ?? word;
    }),
  );
  return correctedWords.join(" ");
}
