import { guessSingulars } from "@/src/lib/text/lemma-guesses";
import { buildSearchKey } from "@/src/lib/text/normalization";
import { listWords } from "@/src/lib/text/tokenizer";

import { decodeEntry, ENTRY_COLUMNS, type EntryRow } from "./entry-rows";
import type { Entry } from "./entry-types";
import { FORM_KIND, type FormKind } from "./form-kind";
import type { Pack } from "./pack";
import type { PackSet } from "./pack-set";

const SELECT_BY_SEARCH_KEYS = `
  SELECT search_key AS searchKey, kind, ${ENTRY_COLUMNS}
  FROM json_each(?1)
  CROSS JOIN search_keys ON search_key = value
  CROSS JOIN entries USING (rank)`;

interface FormMatch {
  searchKey: string;
  kind: FormKind;
  entry: Entry;
}

export async function readFormMatches(pack: Pack, searchKeys: string[]): Promise<FormMatch[]> {
  const rows = await pack.database.selectRows<EntryRow & Omit<FormMatch, "entry">>(
    SELECT_BY_SEARCH_KEYS,
    [JSON.stringify(searchKeys)],
  );
  return rows.map((row) => ({
    searchKey: row.searchKey,
    kind: row.kind,
    entry: decodeEntry(pack, row),
  }));
}

/** The entries of some words and phrases, loaded in batches and then read synchronously. */
export class FormIndex {
  private readonly matchesByKey = new Map<string, FormMatch[]>();

  constructor(private readonly packSet: PackSet) {}

  /** Sends one statement to each pack for those of `forms` that are not loaded yet. */
  async loadForms(forms: readonly string[]): Promise<void> {
    const keys = [...new Set(forms.map(buildSearchKey))].filter(
      (key) => !this.matchesByKey.has(key),
    );
    if (keys.length === 0) {
      return;
    }
    const matches = await this.packSet.collectResults((pack) => readFormMatches(pack, keys));
    keys.forEach((key) => this.matchesByKey.set(key, []));
    matches.forEach((match) => this.matchesByKey.get(match.searchKey)?.push(match));
  }

  /** Returns the entries of which a loaded `form` is the headword, an inflection or an alias. */
  getEntries(form: string, kind: keyof typeof FORM_KIND): Entry[] {
    const matches = this.matchesByKey.get(buildSearchKey(form)) ?? [];
    return matches
      .filter((match) => match.kind === FORM_KIND[kind])
      .map((match) => match.entry)
      .sort(
        (left, right) =>
          getCaseDistance(form, left.headword) - getCaseDistance(form, right.headword),
      );
  }

  /** Returns the lemmas that the packs record for a loaded `form`. */
  getLemmas(form: string): string[] {
    const statedLemmas = this.getEntries(form, "headword").flatMap((entry) => entry.lemma ?? []);
    const inflectedHeadwords = this.getEntries(form, "inflection")
      .sort((left, right) => right.frequency - left.frequency)
      .map((entry) => entry.headword);
    return [...new Set([...statedLemmas, ...inflectedHeadwords])];
  }

  /** Returns `phrase`, whose words are loaded, with each word in turn put in its base form. */
  listBasePhrases(phrase: string): string[] {
    return listWords(phrase).flatMap(({ text, start, end }) =>
      [...this.getLemmas(text), ...guessSingulars(text)].map(
        (lemma) => phrase.slice(0, start) + lemma + phrase.slice(end),
      ),
    );
  }
}

/** Orders the headwords that share a search key: as `form` is written, in lower case, the rest. */
export function getCaseDistance(form: string, headword: string): number {
  if (headword === form) {
    return 0;
  }
  return headword === form.toLowerCase() ? 1 : 2;
}
