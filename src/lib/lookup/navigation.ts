import { router } from "expo-router";

/** Opens the full entry of `headword`, with the senses of `fieldId` in view if it is given. */
export function openEntry(headword: string, fieldId?: string): void {
  router.push({ pathname: "/entry", params: { headword, fieldId } });
}

/** Opens the lookup sheet on the word that starts at `offset` in `text`. */
export function openLookupSheet(text: string, offset: number): void {
  router.push({ pathname: "/lookup", params: { text, offset } });
}
