import { guessLemmas } from "@/src/lib/text/lemma-guesses";
import { buildSpelling } from "@/src/lib/text/normalization";
import { listWords } from "@/src/lib/text/tokenizer";

import type { Entry } from "./entry-types";
import { FormIndex } from "./form-index";
import { isInflectionNote } from "./gloss";
import type { Pack } from "./pack";
import { PackSet } from "./pack-set";

export const MAX_PHRASE_WORD_COUNT = 6;

// Bounds the rows in memory and the time between two yields of the JavaScript thread.
const BATCH_SIZE = 500;
// Sources repeat a lemma's senses under its plural ("matrices"). A plural that is a word of its own
// ("damages", "means") has a frequency of its own too.
const MIN_INDEPENDENT_PLURAL_FREQUENCY = 23;

export interface ResolvedWord {
  /** The word's own entry, or its lemma's if the word is nothing but an inflected form. */
  entry: Entry;
  /** The word's base form, if the word is inflected. */
  lemma: string | null;
}

/**
 * Resolves each of `words` (or phrases) to an entry of the first of `packs` that has one. The
 * result is parallel to `words`, with null for a word that no pack holds.
 */
export async function resolveWords(
  packs: readonly Pack[],
  words: readonly string[],
): Promise<(ResolvedWord | null)[]> {
  const resolvedWords: (ResolvedWord | null)[] = [];
  for (let start = 0; start < words.length; start += BATCH_SIZE) {
    const index = new FormIndex(new PackSet(packs));
    resolvedWords.push(...(await resolveForms(index, words.slice(start, start + BATCH_SIZE))));
  }
  return resolvedWords;
}

export async function resolveForms(
  index: FormIndex,
  forms: readonly string[],
): Promise<(ResolvedWord | null)[]> {
  await index.loadForms(
    forms.flatMap((form) => [form, ...listWords(form).map(({ text }) => text)]),
  );
  const lookups = forms.map((form) => ({ form, lemmas: listLemmaCandidates(index, form) }));
  await index.loadForms(lookups.flatMap(({ lemmas }) => lemmas));
  return lookups.map(({ form, lemmas }) => chooseEntry(index, form, lemmas));
}

/** Rejects a span of words that resolves to one word: "a part" has the search key of "apart". */
export function isResolvedPhrase(span: ResolvedWord | null): boolean {
  return span !== null && listWords(span.entry.headword).length > 1;
}

function listLemmaCandidates(index: FormIndex, form: string): string[] {
  const recordedLemmas = index.getLemmas(form);
  const isKnown =
    recordedLemmas.length > 0 ||
    listOwnEntries(index, form).length > 0 ||
    index.getEntries(form, "alias").length > 0;
  return isKnown ? recordedLemmas : [...index.listBasePhrases(form), ...guessLemmas(form)];
}

function chooseEntry(index: FormIndex, form: string, lemmas: string[]): ResolvedWord | null {
  const lemmaEntry = lemmas
    .flatMap((lemma) => index.getEntries(lemma, "headword"))
    .find((entry) => !entry.isSuspectedMisspelling);
  const entry =
    listOwnEntries(index, form).find((ownEntry) => !isInflectionOnly(ownEntry, lemmaEntry)) ??
    lemmaEntry ??
    index.getEntries(form, "headword")[0] ??
    index.getEntries(form, "alias")[0];
  return entry ? { entry, lemma: lemmaEntry?.headword ?? null } : null;
}

/** Leaves out headwords in another case: the abbreviation BITS is not the word "bits". */
function listOwnEntries(index: FormIndex, form: string): Entry[] {
  const spelling = buildSpelling(form);
  return index
    .getEntries(form, "headword")
    .filter(({ headword }) => headword === form || headword === spelling);
}

function isInflectionOnly(entry: Entry, lemmaEntry: Entry | undefined): boolean {
  const isRarePlural =
    entry.headword.endsWith("s") &&
    entry.headword === entry.headwordNorm &&
    entry.frequency < Math.min(MIN_INDEPENDENT_PLURAL_FREQUENCY, lemmaEntry?.frequency ?? 0);
  return isRarePlural || entry.senses.every((sense) => isInflectionNote(sense.glossZh));
}
