import { createHash } from "node:crypto";

import { type DictionaryFixture, FIXTURE_SOURCE } from "@/dev/fixtures/dictionary-fixture";
import { buildPackFiles, openFixturePacks } from "@/dev/fixtures/fixture-packs";
import { SAMPLE_DICTIONARIES } from "@/dev/fixtures/sample-dictionaries";
import type { ApiSchemas } from "@/src/lib/api/api-client";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { FormIndex } from "@/src/lib/dictionary/form-index";
import { PACK_FORMAT_VERSION } from "@/src/lib/dictionary/pack";
import { PackSet } from "@/src/lib/dictionary/pack-set";

import type { FakeRequest, FakeResponse, FakeRoutes } from "./fake-route";

const FIELDS: ApiSchemas["Field"][] = [
  { id: "it", nameZh: "信息技术", nameEn: "IT", sortIndex: 0 },
  { id: "aerospace", nameZh: "航空航天", nameEn: "Aerospace", sortIndex: 1 },
  { id: "biochemistry", nameZh: "生化与化工", nameEn: "Biochemistry", sortIndex: 2 },
  { id: "scientists", nameZh: "科学家", nameEn: "Scientists", sortIndex: 3 },
  { id: "law", nameZh: "法律", nameEn: "Law", sortIndex: 4 },
  { id: "general", nameZh: "通用英语", nameEn: "General English", sortIndex: 5 },
];

/** Serves real packs, built from `fixtures`. */
export class FakeCatalogue {
  fixtures: readonly DictionaryFixture[] = SAMPLE_DICTIONARIES;
  /** Lets a test split a small pack into several responses. */
  maxResponseBytes = Infinity;

  readonly routes: FakeRoutes = {
    "/fields": { get: () => ({ body: this.listFields() }) },
    "/packs": { get: () => ({ body: this.listDictionaries() }) },
    "/packs/{dictionary_id}": { get: (request) => this.sendPackRange(request) },
    "/entries": {
      get: async ({ parameters }) => ({ body: await this.findEntries(parameters.headword ?? "") }),
    },
  };

  listFields(): ApiSchemas["Field"][] {
    return FIELDS.filter(({ id }) => this.fixtures.some(({ fieldId }) => fieldId === id));
  }

  listDictionaries(): ApiSchemas["Dictionary"][] {
    return buildPackFiles(this.fixtures).map(({ dictionary, bytes }, sortIndex) => {
      const { id, fieldId, titleZh = id, titleEn = id, contentVersion = 1, entries } = dictionary;
      return {
        id,
        fieldId,
        subjectId: null,
        title: titleEn,
        titleZh,
        titleEn,
        descriptionZh: `${titleZh}的示例词条`,
        descriptionEn: `Sample entries of ${titleEn}`,
        sortIndex,
        entryCount: entries.length,
        packVersion: contentVersion,
        packSizeBytes: bytes.length,
        checksum: createHash("sha256").update(bytes).digest("hex"),
        formatVersion: PACK_FORMAT_VERSION,
        sources: [FIXTURE_SOURCE],
      };
    });
  }

  getPackBytes(dictionaryId: string): Uint8Array<ArrayBuffer> {
    const file = buildPackFiles(this.fixtures).find(
      ({ dictionary }) => dictionary.id === dictionaryId,
    );
    if (!file) throw new Error(`No fixture has dictionaryId "${dictionaryId}"`);
    return file.bytes;
  }

  private async findEntries(form: string): Promise<ApiSchemas["Entry"][]> {
    const index = new FormIndex(new PackSet(await openFixturePacks(this.fixtures)));
    await index.loadForms([form]);
    const formKinds = ["headword", "alias", "inflection"] as const;
    return formKinds.flatMap((kind) => index.getEntries(form, kind)).map(buildApiEntry);
  }

  private sendPackRange({ parameters, headers }: FakeRequest): FakeResponse<ArrayBuffer> {
    const bytes = this.getPackBytes(parameters.dictionary_id ?? "");
    const [start = 0, last = Infinity] =
      String(headers.get("Range")).match(/\d+/g)?.map(Number) ?? [];
    if (start >= bytes.length) return { status: 416 };
    const end = Math.min(last + 1, start + this.maxResponseBytes);
    return { status: 206, body: bytes.slice(start, end).buffer };
  }
}

function buildApiEntry(entry: Entry): ApiSchemas["Entry"] {
  const senses = entry.senses.map((sense) => ({
    ...sense,
    examples: sense.examples.map((example) => ({ ...example, ...buildAudioUrls(example.en) })),
  }));
  return { ...entry, ...buildAudioUrls(entry.headword), senses };
}

function buildAudioUrls(text: string): { audioUkUrl: string; audioUsUrl: string } {
  const query = new URLSearchParams({ text }).toString();
  return { audioUkUrl: `/audio/uk?${query}`, audioUsUrl: `/audio/us?${query}` };
}
