import type { TapResolution } from "@/src/lib/dictionary/resolve-tap";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { listWords } from "@/src/lib/text/tokenizer";

export interface TapDetails {
  /** The word as the text has it: "matrices" under the headword "matrix". */
  tappedForm: string | null;
  lemma: string | null;
  phrase: string | null;
}

/** Returns the parts of `tap` that add something to the displayed `headword`. */
export function describeTap(tap: TapResolution | null, headword: string): TapDetails {
  function getDistinctForm(form: string | null | undefined): string | null {
    return form && buildSearchKey(form) !== buildSearchKey(headword) ? form : null;
  }
  // The tapped word's form and lemma say nothing about a multi-word term around it.
  const wordTap = listWords(headword).length > 1 ? null : tap;
  return {
    tappedForm: getDistinctForm(wordTap?.token.text),
    lemma: getDistinctForm(wordTap?.lemma),
    phrase: getDistinctForm(tap?.phrase),
  };
}
