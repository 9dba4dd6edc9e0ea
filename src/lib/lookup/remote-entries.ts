import type { UseQueryOptions } from "@tanstack/react-query";

import type { ApiClient, ApiSchemas } from "@/src/lib/api/api-client";
import { CONTENT_QUERY_KEY } from "@/src/lib/api/use-cached-request";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { FormIndex, getCaseDistance } from "@/src/lib/dictionary/form-index";
import { PackSet } from "@/src/lib/dictionary/pack-set";
import { type ResolvedWord, resolveForms } from "@/src/lib/dictionary/resolve-words";
import { buildSearchKey } from "@/src/lib/text/normalization";

type FormKindName = Parameters<FormIndex["getEntries"]>[1];
type FetchEntries = (form: string) => Promise<Entry[]>;

export const REMOTE_ENTRIES_QUERY_KEY = [...CONTENT_QUERY_KEY, "entries"] as const;

const STALE_TIME_MS = 5 * 60_000;

/** Requests the published entries of which `form` is the headword, an alias or an inflection. */
export function buildRemoteEntriesQuery(api: ApiClient, form: string): UseQueryOptions<Entry[]> {
  return {
    queryKey: [...REMOTE_ENTRIES_QUERY_KEY, form],
    staleTime: STALE_TIME_MS,
    queryFn: async () => {
      const params = { headword: form };
      return (await api.get<ApiSchemas["Entry"][]>("/entries", { params })).data;
    },
  };
}

/** Tells why the server returned `entry` for `form`. */
export function classifyForm(form: string, entry: Entry): FormKindName {
  const searchKey = buildSearchKey(form);
  if (buildSearchKey(entry.headword) === searchKey) return "headword";
  const inflectionKeys = entry.inflections.map((inflection) => buildSearchKey(inflection.form));
  return inflectionKeys.includes(searchKey) ? "inflection" : "alias";
}

/** Resolves `word` in the published dictionaries, by the rules that apply to installed packs. */
export async function resolveRemoteWord(
  fetchEntries: FetchEntries,
  word: string,
): Promise<ResolvedWord | null> {
  const [resolvedWord = null] = await resolveForms(new RemoteFormIndex(fetchEntries), [word]);
  return resolvedWord;
}

/** A FormIndex that reads from the server instead of packs. */
class RemoteFormIndex extends FormIndex {
  private readonly entriesByForm = new Map<string, Entry[]>();

  constructor(private readonly fetchEntries: FetchEntries) {
    super(new PackSet([]));
  }

  override async loadForms(forms: readonly string[]): Promise<void> {
    await Promise.all(
      forms.map(async (form) => this.entriesByForm.set(form, await this.fetchEntries(form))),
    );
  }

  override getEntries(form: string, kind: FormKindName): Entry[] {
    const getDistance = (entry: Entry) => getCaseDistance(form, entry.headword);
    return (this.entriesByForm.get(form) ?? [])
      .filter((entry) => classifyForm(form, entry) === kind)
      .sort((left, right) => getDistance(left) - getDistance(right));
  }
}
