import { isWithinEditCount } from "@/src/lib/text/edit-distance";
import { buildSpelling } from "@/src/lib/text/normalization";
import { addSuffix } from "@/src/lib/text/suffixes";

import type { Inflection } from "./entry-types";
import { FormIndex } from "./form-index";
import type { PackSet } from "./pack-set";
import {
  findAdjacentWords,
  findHomophones,
  type SuggestionCandidate,
} from "./suggestion-candidates";

const STEM_AND_SUFFIX = /^([a-z]{5,})(s|ed|ing)$/;

/**
 * Corrects the stem of `typed` and restores its suffix. Packs lack the inflections of many rare
 * words, and they have phonetic keys for headwords only.
 */
export async function correctStem(packSet: PackSet, typed: string): Promise<SuggestionCandidate[]> {
  const [, stem, suffix] = STEM_AND_SUFFIX.exec(typed) ?? [];
  if (!stem || !suffix) {
    return [];
  }
  // A suffix may have added an e to the stem ("boxes") or taken one from it ("coding").
  const otherStem = stem.endsWith("e") ? stem.slice(0, -1) : `${stem}e`;
  const [homophones, ...adjacentWords] = await Promise.all([
    findHomophones(packSet, stem),
    findAdjacentWords(packSet, stem),
    findAdjacentWords(packSet, otherStem),
  ]);
  const closeLemmas = adjacentWords
    .flat()
    .filter(({ spelling }) => isWithinEditCount(typed, addSuffix(spelling, suffix), 1));
  const index = new FormIndex(packSet);
  await index.loadForms([...homophones, ...closeLemmas].map(({ spelling }) => spelling));

  const derivedForms = closeLemmas
    .filter(({ spelling }) => isInflectionMissing(index, spelling, suffix))
    .map((lemma) => inflectCandidate(lemma, addSuffix(lemma.spelling, suffix)));
  const homophoneForms = homophones.flatMap((lemma) =>
    listInflections(index, lemma.spelling)
      .filter(({ form }) => form.endsWith(suffix))
      .map(({ form }) => inflectCandidate(lemma, buildSpelling(form))),
  );
  return [...derivedForms, ...homophoneForms];
}

function inflectCandidate(lemma: SuggestionCandidate, spelling: string): SuggestionCandidate {
  return { ...lemma, spelling, isInflection: true };
}

function listInflections(index: FormIndex, word: string): Inflection[] {
  return index.getEntries(word, "headword").flatMap((entry) => entry.inflections);
}

/** Where packs record the form ("debugging"), a derived one ("debuging") can only be wrong. */
function isInflectionMissing(index: FormIndex, word: string, suffix: string): boolean {
  const derivedKind = suffix === "s" ? "plural" : "past";
  return (
    index.getLemmas(word).length === 0 &&
    listInflections(index, word).every(({ kind }) => kind !== derivedKind)
  );
}
