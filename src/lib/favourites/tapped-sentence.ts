import type { LookupRequest } from "@/src/lib/lookup/lookup-request";
import { countCodePoints } from "@/src/lib/text/code-points";
import { listWords, tokenizeText } from "@/src/lib/text/tokenizer";
import { MAX_SENTENCE_LENGTH } from "@/src/lib/user-data/records";

const ELLIPSIS = "…";
const EXCERPT_RADIUS = MAX_SENTENCE_LENGTH / 2 - ELLIPSIS.length;

/**
 * Returns the sentence to keep with `headword`: all of `text`, or the words around `offset` if it
 * is too long. Returns null if `text` is only the term itself.
 */
export function extractSentence({ text, offset }: LookupRequest, headword: string): string | null {
  if (listWords(text).length <= listWords(headword).length) return null;
  if (countCodePoints(text) <= MAX_SENTENCE_LENGTH) return text.trim();

  const minOffset = offset - EXCERPT_RADIUS;
  const maxOffset = offset + EXCERPT_RADIUS;
  const excerpt = tokenizeText(text)
    .filter(({ start, end }) => minOffset <= start && end <= maxOffset)
    .map((token) => token.text)
    .join("");
  const prefix = minOffset > 0 ? ELLIPSIS : "";
  const suffix = maxOffset < text.length ? ELLIPSIS : "";
  return prefix + excerpt.trim() + suffix;
}
