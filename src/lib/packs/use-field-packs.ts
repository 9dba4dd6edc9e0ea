import type { TFunction } from "i18next";
import { useMemo } from "react";

import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { useCatalogue, useFields } from "@/src/lib/catalogue/use-catalogue";
import { useLocalize } from "@/src/lib/i18n/language";

import { formatSize } from "./format-size";
import { sumPackSizes } from "./pack-summary";

export interface FieldPacks {
  id: string;
  /** In the current language. */
  name: string;
  dictionaries: Dictionary[];
}

/** The fields that have published packs, in the user's order. */
export function useFieldPacks(): FieldPacks[] {
  const fields = useFields();
  const dictionaries = useCatalogue().value?.dictionaries;
  const localize = useLocalize();
  return useMemo(
    () =>
      fields
        .map(({ id, nameZh, nameEn }) => ({
          id,
          name: localize(nameZh, nameEn),
          dictionaries: dictionaries?.filter(({ fieldId }) => fieldId === id) ?? [],
        }))
        .filter((field) => field.dictionaries.length > 0),
    [fields, dictionaries, localize],
  );
}

export function describeFieldPacks({ dictionaries }: FieldPacks, t: TFunction): string {
  const size = formatSize(sumPackSizes(dictionaries));
  return t("packs.fieldContents", { count: dictionaries.length, size });
}
