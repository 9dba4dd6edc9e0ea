import { uniqueBy } from "@/src/lib/dictionary/collections";
import type { Entry, Sense } from "@/src/lib/dictionary/entry-types";

type HeadwordDetails = Pick<
  Entry,
  "headword" | "ipaUk" | "ipaUs" | "lemma" | "inflections" | "examTags" | "isSuspectedMisspelling"
>;

/** What all dictionaries together say about one case-preserved headword. */
export interface MergedEntry extends HeadwordDetails {
  /** One for each dictionary, in display order. */
  entries: [Entry, ...Entry[]];
  /** Other cases of the headword (AM for am), and headwords that have it as an alias. */
  relatedHeadwords: string[];
}

/** A sense with the entry that it belongs to. */
export interface SourcedSense {
  id: string;
  entry: Entry;
  sense: Sense;
}

/** Merges those of `matches` that are spelled as `headword`, or else as the first match. */
export function mergeEntries(headword: string, matches: readonly Entry[]): MergedEntry | null {
  const first = matches.find((entry) => entry.headword === headword) ?? matches[0];
  if (!first) return null;

  const others = matches.filter((entry) => entry !== first && entry.headword === first.headword);
  const entries: MergedEntry["entries"] = [first, ...others];
  const lemma = findFirstValue(entries, "lemma");
  const relatedHeadwords = matches
    .filter((entry) => !entry.isSuspectedMisspelling)
    .map((entry) => entry.headword)
    // A hyphenated copy of the headword ("at-tack") is not worth a link.
    .filter((other) => other.replaceAll("-", "") !== first.headword)
    .filter((other) => other !== first.headword && other !== lemma);

  return {
    headword: first.headword,
    entries,
    ipaUk: findFirstValue(entries, "ipaUk"),
    ipaUs: findFirstValue(entries, "ipaUs"),
    lemma,
    inflections: uniqueBy(
      entries.flatMap((entry) => entry.inflections),
      ({ kind, form }) => `${kind} ${form}`,
    ),
    examTags: [...new Set(entries.flatMap((entry) => entry.examTags))],
    isSuspectedMisspelling: entries.every((entry) => entry.isSuspectedMisspelling),
    relatedHeadwords: [...new Set(relatedHeadwords)],
  };
}

export function listSenses(entries: readonly Entry[]): SourcedSense[] {
  return entries.flatMap((entry) =>
    entry.senses.map((sense, index) => ({ id: `${entry.id}/${index}`, entry, sense })),
  );
}

function findFirstValue(entries: Entry[], key: "ipaUk" | "ipaUs" | "lemma"): string | null {
  return entries.find((entry) => entry[key] !== null)?.[key] ?? null;
}
