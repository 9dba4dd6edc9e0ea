import { normalizeHeadword } from "@/src/lib/text/normalization";

import { buildEntryId } from "./entry-id";
import type { Entry, ExamTag, Example, Inflection, InflectionKind, Sense } from "./entry-types";
import { getFrequency, type Pack, parseColumn } from "./pack";

export const ENTRY_COLUMNS =
  "rank, headword, lemma, ipa_uk AS ipaUk, ipa_us AS ipaUs, inflections, exam_tags AS examTags, senses";

export interface EntryRow {
  rank: number;
  headword: string;
  lemma: string | null;
  ipaUk: string | null;
  ipaUs: string | null;
  inflections: string | null;
  examTags: string | null;
  senses: string;
}

const INFLECTION_KINDS_BY_CODE = {
  0: "plural",
  1: "thirdPerson",
  2: "past",
  3: "pastParticiple",
  4: "presentParticiple",
  5: "comparative",
  6: "superlative",
} satisfies Record<number, InflectionKind>;

type StoredInflection = [code: keyof typeof INFLECTION_KINDS_BY_CODE, form: string];
type StoredExample = [en: string, zh: string, sourceIndex: number, attribution?: string];
export type StoredSense = [
  pos: string,
  glossZh: string,
  sourceIndex: number,
  glossEn?: string | null,
  examples?: StoredExample[],
];

export function decodeEntry(pack: Pack, row: EntryRow): Entry {
  const { dictionaryId, fieldId } = pack.metadata;
  return {
    id: buildEntryId(dictionaryId, row.headword),
    dictionaryId,
    fieldId,
    headword: row.headword,
    headwordNorm: normalizeHeadword(row.headword),
    ipaUk: row.ipaUk,
    ipaUs: row.ipaUs,
    senses: parseColumn<StoredSense[]>(row.senses).map((sense) => decodeSense(pack, sense)),
    lemma: row.lemma,
    inflections: parseColumn<StoredInflection[]>(row.inflections ?? "[]").map(decodeInflection),
    examTags: parseColumn<ExamTag[]>(row.examTags ?? "[]"),
    frequency: getFrequency(pack, row.rank),
    isSuspectedMisspelling: row.rank >= pack.firstSuspectedRank,
  };
}

function decodeInflection([code, form]: StoredInflection): Inflection {
  return { kind: INFLECTION_KINDS_BY_CODE[code], form };
}

function decodeSense(pack: Pack, sense: StoredSense): Sense {
  const [pos, glossZh, sourceIndex, glossEn = null, examples = []] = sense;
  return {
    pos,
    glossZh,
    glossEn,
    examples: examples.map((example) => decodeExample(pack, example)),
    ...decodeSource(pack, sourceIndex),
  };
}

function decodeExample(pack: Pack, example: StoredExample): Example {
  const [en, zh, sourceIndex, attribution = null] = example;
  return { en, zh, attribution, ...decodeSource(pack, sourceIndex) };
}

function decodeSource(pack: Pack, sourceIndex: number): Pick<Sense, "sourceId" | "isModelWritten"> {
  const source = pack.metadata.sources[sourceIndex];
  if (!source) {
    throw new Error(`sourceIndex ${sourceIndex} is not in pack ${pack.metadata.dictionaryId}`);
  }
  return { sourceId: source.id, isModelWritten: source.isModelWritten };
}
