import { type Dictionary, GENERAL_FIELD_ID } from "@/src/lib/catalogue/catalogue";
import type { FieldPacks } from "@/src/lib/packs/use-field-packs";

/** Downloaded for every user. General English is last because it is by far the largest. */
export const INCLUDED_FIELD_IDS = ["scientists", GENERAL_FIELD_ID];

/** Returns the packs of the first run in download order: the chosen fields come first. */
export function selectFirstDownloads(
  fields: readonly FieldPacks[],
  chosenFieldIds: readonly string[],
): Dictionary[] {
  return [...chosenFieldIds, ...INCLUDED_FIELD_IDS].flatMap(
    (fieldId) => fields.find(({ id }) => id === fieldId)?.dictionaries ?? [],
  );
}
