import { normalizeHeadword } from "@/src/lib/text/normalization";

import { buildEntryId } from "./entry-id";
import type { Entry, ExamTag, Example, Inflection, InflectionKind, Sense } from "./entry-types";
import { getFrequency, type Pack } from "./pack";

export const ENTRY_COLUMNS =
  "rank, headword, lemma, ipa_uk AS ipaUk, ipa_us AS ipaUs, inflections, exam_tags AS examTags, senses";

export interface EntryRow {
  rank: number;
  headword: string;
  lemma: string | null;
  ipaUk: string | null;
  ipaUs: string | null;
  inflections: string;
  examTags: string;
  senses: string;
}

export type SenseGloss = Pick<Sense, "pos" | "glossZh">;

// A sense is a group of records: its own, then one for each example.
const GROUP_SEPARATOR = "\x1d";
const RECORD_SEPARATOR = "\x1e";
const UNIT_SEPARATOR = "\x1f";

const INFLECTION_KINDS_BY_CODE: readonly InflectionKind[] = [
  "plural",
  "thirdPerson",
  "past",
  "pastParticiple",
  "presentParticiple",
  "comparative",
  "superlative",
];
const EXAM_TAGS: readonly ExamTag[] = ["cet4", "cet6", "kaoyan", "ielts", "toefl", "gre"];

export function decodeEntry(pack: Pack, row: EntryRow): Entry {
  const { dictionaryId, fieldId } = pack.metadata;
  const storedTags = splitUnits(row.examTags);
  return {
    id: buildEntryId(dictionaryId, row.headword),
    dictionaryId,
    fieldId,
    headword: row.headword,
    headwordNorm: normalizeHeadword(row.headword),
    ipaUk: row.ipaUk,
    ipaUs: row.ipaUs,
    senses: splitSenses(row.senses).map((sense) => decodeSense(pack, sense)),
    lemma: row.lemma,
    inflections: splitUnits(row.inflections).map(decodeInflection),
    examTags: EXAM_TAGS.filter((tag) => storedTags.includes(tag)),
    frequency: getFrequency(pack, row.rank),
    isSuspectedMisspelling: row.rank >= pack.firstSuspectedRank,
  };
}

/** Decodes only what lists need of a `senses` column. */
export function decodeGlosses(senses: string): SenseGloss[] {
  return splitSenses(senses).map(decodeFirstGloss);
}

export function decodeFirstGloss(senses: string): SenseGloss {
  const [pos = "", glossZh = ""] = senses.split(UNIT_SEPARATOR, 2);
  return { pos, glossZh };
}

export function containsExample(senses: string): boolean {
  return senses.includes(RECORD_SEPARATOR);
}

function decodeInflection(unit: string): Inflection {
  return { kind: getValueByCode(INFLECTION_KINDS_BY_CODE, unit.charAt(0)), form: unit.slice(1) };
}

function decodeSense(pack: Pack, group: string): Sense {
  const [senseRecord = "", ...exampleRecords] = group.split(RECORD_SEPARATOR);
  const [pos = "", glossZh = "", sourceCode, glossEn = null] = splitUnits(senseRecord);
  const { id: sourceId, isModelWritten } = getValueByCode(pack.metadata.sources, sourceCode);
  const examples = exampleRecords.map((record) => decodeExample(pack, record));
  return { pos, glossZh, glossEn, sourceId, isModelWritten, examples };
}

function decodeExample(pack: Pack, record: string): Example {
  const [en = "", zh = "", sourceCode, attribution = null] = splitUnits(record);
  const { id: sourceId, isModelWritten } = getValueByCode(pack.metadata.sources, sourceCode);
  return { en, zh, sourceId, isModelWritten, attribution };
}

function splitSenses(senses: string): string[] {
  return senses === "" ? [] : senses.split(GROUP_SEPARATOR);
}

function splitUnits(record: string): string[] {
  return record === "" ? [] : record.split(UNIT_SEPARATOR);
}

function getValueByCode<Value>(values: readonly Value[], code: string | undefined): Value {
  const value = values[Number(code)];
  if (value === undefined) {
    throw new RangeError(`Pack has the code ${code}; expected one below ${values.length}`);
  }
  return value;
}
