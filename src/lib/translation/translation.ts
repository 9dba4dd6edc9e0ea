import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import { countCodePoints } from "@/src/lib/text/code-points";

export type Translation = ApiSchemas["Translation"];
export type TranslationToken = ApiSchemas["TranslationToken"];

export const MAX_TEXT_LENGTH = 2_000;

/** Counts as the server does: code points, after trimming. */
export function getTextLength(text: string): number {
  return countCodePoints(text.trim());
}

export function isTranslatable(text: string): boolean {
  const length = getTextLength(text);
  return length > 0 && length <= MAX_TEXT_LENGTH;
}

export async function translateText(
  api: ApiClient,
  request: ApiSchemas["TranslationRequest"],
): Promise<Translation> {
  return (await api.post<Translation>("/translate", request)).data;
}
