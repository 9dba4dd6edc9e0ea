import { listSpellingVariants } from "@/src/lib/text/spelling-variants";
import { listWords } from "@/src/lib/text/tokenizer";

import type { Entry } from "./entry-types";
import { type FormIndex, getCaseDistance } from "./form-index";
import type { FORM_KIND } from "./form-kind";
import { MAX_PHRASE_WORD_COUNT } from "./resolve-words";
import { buildResultRow, classifyHeadwordMatch } from "./result-rows";
import type { ResultRow } from "./search-types";

const LOWER_OR_TITLE_CASE_WORD = /^\p{L}\p{Ll}*$/u;

interface DirectMatches {
  rows: ResultRow[];
  /** False if `rows` are only guesses, so that `query` may as well be misspelt. */
  isExact: boolean;
}

/** Finds the entries of which `query` is the headword, another spelling or an inflection. */
export async function findDirectMatches(index: FormIndex, query: string): Promise<DirectMatches> {
  const words = listWords(query).map(({ text }) => text);
  const variants = listSpellingVariants(query);
  const spellings = [query, ...variants];
  await index.loadForms([...spellings, ...words]);

  const headwordRows = listValidEntries(index, query, "headword").map((entry) =>
    buildResultRow(entry, classifyHeadwordMatch(query, entry)),
  );
  const keyOnlyRows = headwordRows.filter(({ matchKind }) => matchKind === "keyOnly");
  const aliasEntries = [
    ...variants.flatMap((variant) => listValidEntries(index, variant, "headword")),
    ...listValidEntries(index, query, "alias"),
  ];
  const recordedLemmas = spellings.flatMap((spelling) => index.getLemmas(spelling));
  const recordedRows = [
    ...headwordRows.filter(({ matchKind }) => matchKind === "exact"),
    ...aliasEntries.map((entry) => buildResultRow(entry, "alias")),
    ...(await findLemmaRows(index, recordedLemmas)),
  ];
  if (recordedRows.length > 0) {
    return { rows: [...recordedRows, ...keyOnlyRows], isExact: true };
  }

  const basePhrases = words.length > MAX_PHRASE_WORD_COUNT ? [] : index.listBasePhrases(query);
  const guessedLemmas = basePhrases.flatMap((phrase) => [phrase, ...listSpellingVariants(phrase)]);
  const guessedRows = await findLemmaRows(index, guessedLemmas);
  return {
    rows: [...guessedRows, ...keyOnlyRows],
    isExact: guessedRows.length > 0 && !LOWER_OR_TITLE_CASE_WORD.test(query),
  };
}

async function findLemmaRows(index: FormIndex, lemmas: readonly string[]): Promise<ResultRow[]> {
  await index.loadForms(lemmas);
  return lemmas
    .flatMap((lemma) => selectClosestCase(lemma, listValidEntries(index, lemma, "headword")))
    .map((entry) => buildResultRow(entry, "lemma"));
}

/** The lemma of "went" is the verb "go", and not the language Go. Case never tells phrases apart. */
function selectClosestCase(lemma: string, entries: readonly Entry[]): Entry[] {
  if (listWords(lemma).length > 1) {
    return [...entries];
  }
  const minDistance = Math.min(...entries.map(({ headword }) => getCaseDistance(lemma, headword)));
  return entries.filter(({ headword }) => getCaseDistance(lemma, headword) === minDistance);
}

function listValidEntries(index: FormIndex, form: string, kind: keyof typeof FORM_KIND): Entry[] {
  return index.getEntries(form, kind).filter((entry) => !entry.isSuspectedMisspelling);
}
