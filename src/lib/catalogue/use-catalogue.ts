import { useMemo } from "react";

import { type CachedRequestState, useCachedRequest } from "@/src/lib/api/use-cached-request";
import { sortByFieldOrder } from "@/src/lib/dictionary/field-order";
import { useLocalize } from "@/src/lib/i18n/language";
import { useFieldOrder } from "@/src/lib/user-data/use-preferences";

import { type Catalogue, catalogueRequest, type Field } from "./catalogue";

export function useCatalogue(): CachedRequestState<Catalogue> {
  return useCachedRequest(catalogueRequest);
}

/** The published fields in the user's order. Empty until the catalogue has loaded once. */
export function useFields(): Field[] {
  const fields = useCatalogue().value?.fields;
  const fieldOrder = useFieldOrder();
  return useMemo(
    () => sortByFieldOrder(fields ?? [], fieldOrder, (field) => field.id),
    [fields, fieldOrder],
  );
}

export interface CatalogueNames {
  getFieldName: (fieldId: string) => string;
  getDictionaryTitle: (dictionaryId: string) => string;
}

/** Names in the current language. An id that the catalogue lacks is its own name. */
export function useCatalogueNames(): CatalogueNames {
  const catalogue = useCatalogue().value;
  const localize = useLocalize();
  return useMemo(
    () => ({
      getFieldName(fieldId) {
        const field = catalogue?.fields.find(({ id }) => id === fieldId);
        return field ? localize(field.nameZh, field.nameEn) : fieldId;
      },
      getDictionaryTitle(dictionaryId) {
        const dictionary = catalogue?.dictionaries.find(({ id }) => id === dictionaryId);
        return dictionary ? localize(dictionary.titleZh, dictionary.titleEn) : dictionaryId;
      },
    }),
    [catalogue, localize],
  );
}
