import { buildSpelling } from "@/src/lib/text/normalization";
import { listWords, trimPunctuation } from "@/src/lib/text/tokenizer";

import { uniqueBy } from "./collections";
import { decodeEntry, ENTRY_COLUMNS, type EntryRow } from "./entry-rows";
import { summarizeEntry } from "./entry-summary";
import { getCaseDistance } from "./form-index";
import { FORM_KIND } from "./form-kind";
import { getFrequency } from "./pack";
import type { PackSet } from "./pack-set";
import { readListedRows } from "./ranked-entries";
import type { Suggestion } from "./search-types";
import {
  findHomophones,
  findSimilarSpellings,
  type SuggestionCandidate,
} from "./suggestion-candidates";
import { rankSpellings, type SpellingEvidence } from "./suggestion-ranking";

/** Finds the words that are spelt or pronounced like `query`, the likeliest first. */
export async function searchSuggestions(packSet: PackSet, query: string): Promise<Suggestion[]> {
  const typed = buildSpelling(trimPunctuation(query));
  if (listWords(typed).length === 0) {
    return [];
  }
  const [similarSpellings, homophones] = await Promise.all([
    findSimilarSpellings(packSet, typed),
    findHomophones(packSet, typed),
  ]);
  const spellings = rankSpellings(typed, [
    ...similarSpellings.map((candidate) => buildEvidence(candidate, false)),
    ...homophones.map((candidate) => buildEvidence(candidate, true)),
  ]);

  const chosenCandidates = [...similarSpellings, ...homophones].filter(({ spelling }) =>
    spellings.includes(spelling),
  );
  const options = await readSuggestions(packSet, chosenCandidates);
  options.sort(
    (left, right) =>
      spellings.indexOf(left.spelling) - spellings.indexOf(right.spelling) ||
      getCaseDistance(left.spelling, left.suggestion.text) -
        getCaseDistance(right.spelling, right.suggestion.text),
  );
  const bestOptions = uniqueBy(options, ({ spelling }) => spelling);
  return uniqueBy(
    bestOptions.map(({ suggestion }) => suggestion),
    ({ text }) => text,
  );
}

function buildEvidence(candidate: SuggestionCandidate, isHomophone: boolean): SpellingEvidence {
  return {
    spelling: candidate.spelling,
    frequency: getFrequency(candidate.pack, candidate.rank),
    isInflection: candidate.kind === FORM_KIND.inflection,
    isHomophone,
  };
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
        .map(({ spelling }) => {
          const inflection = entry.inflections.find(({ form }) => buildSpelling(form) === spelling);
          const text = inflection?.form ?? entry.headword;
          return { spelling, suggestion: { ...summarizeEntry(entry), text } };
        });
    });
  });
}
