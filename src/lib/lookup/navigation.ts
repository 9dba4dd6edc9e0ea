import { router } from "expo-router";

import { buildLookupRequest, type LookupHint } from "./lookup-request";

/** Opens the full entry of `headword`, with the senses of `fieldId` in view if it is given. */
export function openEntry(headword: string, fieldId?: string): void {
  router.push({ pathname: "/entry", params: { headword, fieldId } });
}

/** Opens the lookup sheet on the word that starts at `offset` in `text`. */
export function openLookupSheet(text: string, offset: number, hint?: LookupHint): void {
  // expo-router decodes parameters twice, so a "%20" in `text` would otherwise shift `offset`.
  const params = { ...buildLookupRequest(text, offset, hint), text: encodeURIComponent(text) };
  // Unlike push, navigate reuses an open sheet, so a double tap opens only one.
  router.navigate({ pathname: "/lookup", params });
}
