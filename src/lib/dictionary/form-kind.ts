/** What an indexed string is to its entry: the `kind` column of a pack. */
export const FORM_KIND = { headword: 0, inflection: 1, alias: 2 } as const;

export type FormKind = (typeof FORM_KIND)[keyof typeof FORM_KIND];
