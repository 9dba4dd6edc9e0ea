export type InflectionKind =
  | "plural"
  | "thirdPerson"
  | "past"
  | "pastParticiple"
  | "presentParticiple"
  | "comparative"
  | "superlative";

export type ExamTag = "cet4" | "cet6" | "kaoyan" | "ielts" | "toefl" | "gre";

export interface Inflection {
  kind: InflectionKind;
  form: string;
}

export interface Example {
  en: string;
  zh: string;
  sourceId: string;
  isModelWritten: boolean;
  /** Set where the source's licence requires credit on each sentence. */
  attribution: string | null;
}

export interface Sense {
  /** An abbreviation such as "n."; empty when the source gives none. */
  pos: string;
  glossZh: string;
  glossEn: string | null;
  sourceId: string;
  isModelWritten: boolean;
  examples: Example[];
}

export interface Entry {
  id: string;
  dictionaryId: string;
  fieldId: string;
  headword: string;
  headwordNorm: string;
  ipaUk: string | null;
  ipaUs: string | null;
  senses: Sense[];
  /** Set when the headword is also an inflected form: "route" for "routing". */
  lemma: string | null;
  inflections: Inflection[];
  examTags: ExamTag[];
  /** Zipf frequency × 10; 0 for an unattested word. */
  frequency: number;
  isSuspectedMisspelling: boolean;
}

/** An entry as one line of a list. */
export interface EntrySummary {
  entryId: string;
  dictionaryId: string;
  headword: string;
  pos: string;
  shortGloss: string;
}
