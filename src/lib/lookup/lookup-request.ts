import { parseEntryId } from "@/src/lib/dictionary/entry-id";

/** What a text is about. The senses of its dictionary come first, then those of its field. */
export interface TextSubject {
  fieldId?: string;
  dictionaryId?: string;
}

export interface LookupHint extends TextSubject {
  /** The entry to open instead of resolving the tapped word, such as that of a multi-word term. */
  entryId?: string;
}

/** One step in the lookup sheet's history: a tap at the UTF-16 `offset` of `text`. */
export interface LookupRequest extends TextSubject {
  text: string;
  offset: number;
  /** Overrides the headword that the tapped word resolves to. */
  headword?: string;
}

export function buildLookupRequest(
  text: string,
  offset: number,
  { fieldId, dictionaryId, entryId = "" }: LookupHint = {},
): LookupRequest {
  return { text, offset, fieldId, dictionaryId, ...parseEntryId(entryId) };
}
