import { parseEntryId } from "@/src/lib/dictionary/entry-id";

/** What a text is about. The senses of its dictionary come first, then those of its field. */
export interface TextSubject {
  fieldId?: string;
  dictionaryId?: string;
}

export interface WordContext extends TextSubject {
  /** The word's meaning in its sentence. The sense with this term leads its entry. */
  meaningZh?: string;
}

export interface LookupHint extends WordContext {
  /** The entry to open instead of resolving the tapped word, such as that of a multi-word term. */
  entryId?: string;
}

/** One step in the lookup sheet's history: a tap at the UTF-16 `offset` of `text`. */
export interface LookupRequest extends WordContext {
  text: string;
  offset: number;
  /** Overrides the headword that the tapped word resolves to. */
  headword?: string;
}

export function buildLookupRequest(
  text: string,
  offset: number,
  { fieldId, dictionaryId, meaningZh, entryId = "" }: LookupHint = {},
): LookupRequest {
  return { text, offset, fieldId, dictionaryId, meaningZh, ...parseEntryId(entryId) };
}
