import { GENERAL_FIELD_ID } from "@/src/lib/catalogue/catalogue";
import { groupBy } from "@/src/lib/dictionary/collections";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { readFormMatches } from "@/src/lib/dictionary/form-index";
import type { Pack } from "@/src/lib/dictionary/pack";
import { PackSet } from "@/src/lib/dictionary/pack-set";
import type { MatchKind, ResultGroup } from "@/src/lib/dictionary/search-types";
import { buildSearchKey } from "@/src/lib/text/normalization";

const MAX_BEST_MATCHES = 3;
/** From this frequency on, a word is an everyday word before it is any field's term. */
const MIN_EVERYDAY_FREQUENCY = 50;
const MAX_OBSCURE_FREQUENCY = 5;
/** Ten times as frequent, on the logarithmic scale of `Entry.frequency`. */
const COMPLETION_FREQUENCY_MARGIN = 10;

export interface EntryMatch {
  entry: Entry;
  matchKind: MatchKind;
}

/** Reads the entries of each group's leading rows, in the order of `groups`. */
export async function readLeadingMatches(
  packs: readonly Pack[],
  groups: readonly ResultGroup[],
): Promise<EntryMatch[]> {
  const rows = groups.flatMap((group) => group.rows.slice(0, MAX_BEST_MATCHES));
  const rowsByDictionaryId = groupBy(rows, (row) => row.dictionaryId);
  const formMatches = await new PackSet(packs).collectResults(async (pack) => {
    const packRows = rowsByDictionaryId.get(pack.metadata.dictionaryId);
    const searchKeys = packRows?.map((row) => buildSearchKey(row.headword));
    return searchKeys ? readFormMatches(pack, searchKeys) : [];
  });
  const entriesById = new Map(formMatches.map(({ entry }) => [entry.id, entry]));
  return rows.flatMap(({ entryId, matchKind }) => {
    const entry = entriesById.get(entryId);
    return entry ? [{ entry, matchKind }] : [];
  });
}

/** Returns the distinct headwords that `query` most probably means, across all dictionaries. */
export function selectBestMatches(query: string, matches: readonly EntryMatch[]): EntryMatch[] {
  const candidates = Array.from(groupBy(matches, ({ entry }) => entry.headword).values())
    .map(selectUsualMeaning)
    .sort((left, right) => right.entry.frequency - left.entry.frequency);
  const directMatches = [
    ...candidates.filter(({ entry }) => entry.headword === query),
    ...candidates.filter(
      (match) => isDirectMatch(match) && match.entry.frequency > MAX_OBSCURE_FREQUENCY,
    ),
  ];
  // A rare word such as "algor" is more often the start of a common one.
  const minFrequency = Math.max(
    0,
    ...directMatches.map(({ entry }) => entry.frequency + COMPLETION_FREQUENCY_MARGIN),
  );
  const completions = candidates.filter(({ entry }) => entry.frequency >= minFrequency);
  return [...new Set([...directMatches, ...completions])].slice(0, MAX_BEST_MATCHES);
}

/** Whether the query is the headword itself, an alias or an inflection. */
export function isDirectMatch({ matchKind }: { matchKind: MatchKind }): boolean {
  return matchKind !== "prefix" && matchKind !== "wildcard";
}

/** Chooses among the dictionaries that have one headword. Only a core term has an example. */
function selectUsualMeaning(matches: [EntryMatch, ...EntryMatch[]]): EntryMatch {
  const generalMatch = matches.find(({ entry }) => entry.fieldId === GENERAL_FIELD_ID);
  if (generalMatch && generalMatch.entry.frequency >= MIN_EVERYDAY_FREQUENCY) return generalMatch;
  const coreTermMatch = matches.find(({ entry }) =>
    entry.senses.some(({ examples }) => examples.length > 0),
  );
  return coreTermMatch ?? generalMatch ?? matches[0];
}
