import { isWithinEditCount } from "@/src/lib/text/edit-distance";
import { buildSpelling } from "@/src/lib/text/normalization";
import { cleanQuery } from "@/src/lib/text/query-cleanup";
import { listWords } from "@/src/lib/text/tokenizer";

import { uniqueBy } from "./collections";
import { decodeEntry, ENTRY_COLUMNS, type EntryRow } from "./entry-rows";
import { summarizeEntry } from "./entry-summary";
import type { Entry } from "./entry-types";
import { getCaseDistance } from "./form-index";
import type { PackSet } from "./pack-set";
import { correctWords } from "./phrase-correction";
import { readListedRows } from "./ranked-entries";
import type { Suggestion } from "./search-types";
import { correctStem } from "./stem-correction";
import {
  findHomophones,
  findSimilarForms,
  type SuggestionCandidate,
} from "./suggestion-candidates";
import { rankSpellings } from "./suggestion-ranking";

// The phonetic key ignores every other character, and packs have keys of single words only.
const LATIN_WORD = /^[a-z']+$/;

/** Finds the words that are spelt or pronounced like `query`, the likeliest first. */
export async function searchSuggestions(packSet: PackSet, query: string): Promise<Suggestion[]> {
  const typed = buildSpelling(cleanQuery(query));
  if (listWords(typed).length === 0) {
    return [];
  }
  const candidates = (await findCandidates(packSet, typed)).filter(
    ({ spelling }) => spelling !== typed,
  );
  if (candidates.length > 0) {
    return selectSuggestions(packSet, typed, candidates);
  }
  // A phrase with an error in each word is too many edits away from its headword.
  const corrected = await correctWords(packSet, typed);
  return corrected === typed
    ? []
    : selectSuggestions(packSet, corrected, await findSimilarForms(packSet, corrected));
}

async function selectSuggestions(
  packSet: PackSet,
  typed: string,
  candidates: readonly SuggestionCandidate[],
): Promise<Suggestion[]> {
  const spellings = rankSpellings(typed, candidates);
  const chosenCandidates = candidates.filter(({ spelling }) => spellings.includes(spelling));
  const options = await readSuggestions(packSet, chosenCandidates);
  options.sort(
    (left, right) =>
      spellings.indexOf(left.spelling) - spellings.indexOf(right.spelling) ||
      getCaseDistance(left.spelling, left.suggestion.text) -
        getCaseDistance(right.spelling, right.suggestion.text),
  );
  return uniqueBy(options, ({ spelling }) => spelling).map(({ suggestion }) => suggestion);
}

async function findCandidates(packSet: PackSet, typed: string): Promise<SuggestionCandidate[]> {
  const [similarForms, homophones] = await Promise.all([
    findSimilarForms(packSet, typed),
    LATIN_WORD.test(typed) ? findHomophones(packSet, typed) : [],
  ]);
  // A derived form may not be a real word, so it is a last resort.
  const hasCloseForm = similarForms.some(({ spelling }) => isWithinEditCount(typed, spelling, 1));
  const derivedForms = hasCloseForm ? [] : await correctStem(packSet, typed);
  return [...similarForms, ...homophones, ...derivedForms];
}

function readSuggestions(
  packSet: PackSet,
  candidates: readonly SuggestionCandidate[],
): Promise<{ spelling: string; suggestion: Suggestion }[]> {
  const lists = candidates.map(({ pack, rank }) => ({ pack, ranks: [rank] }));
  return packSet.collectResults(async (pack) => {
    const rows = await readListedRows<EntryRow>(pack, lists, ENTRY_COLUMNS);
    return rows.flatMap((row) => {
      const entry = decodeEntry(pack, row);
      return candidates
        .filter((candidate) => candidate.pack === pack && candidate.rank === row.rank)
        .map(({ spelling }) => ({
          spelling,
          suggestion: { ...summarizeEntry(entry), text: findWrittenForm(entry, spelling) },
        }));
    });
  });
}

/** Restores the case and hyphens that `spelling` has lost: "Bohr" is a word of its headword. */
function findWrittenForm({ headword, inflections }: Entry, spelling: string): string {
  const forms = [headword, ...inflections.map(({ form }) => form), ...headword.split(" ")];
  return forms.find((form) => buildSpelling(form) === spelling) ?? spelling;
}
