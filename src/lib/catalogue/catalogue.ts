import type { ApiSchemas } from "@/src/lib/api/api-client";
import type { CachedRequest } from "@/src/lib/api/use-cached-request";

export type Field = ApiSchemas["Field"];
export type Dictionary = ApiSchemas["Dictionary"];

/** What the server publishes, whether or not it is installed. */
export interface Catalogue {
  fields: Field[];
  dictionaries: Dictionary[];
}

export const GENERAL_FIELD_ID = "general";

export const catalogueRequest: CachedRequest<Catalogue> = {
  key: "catalogue",
  async fetchValue(api) {
    const [fields, dictionaries] = await Promise.all([
      api.get<Field[]>("/fields"),
      api.get<Dictionary[]>("/packs"),
    ]);
    return { fields: fields.data, dictionaries: dictionaries.data };
  },
};
