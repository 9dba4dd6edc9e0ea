import { NETWORKS } from "@/dev/fixtures/sample/networks";
import type { ApiSchemas } from "@/src/lib/api/api-client";
import { buildEntryId } from "@/src/lib/dictionary/entry-id";

import { buildErrorResponse, type FakeRoutes } from "./fake-route";

const HEADWORDS = ["router", "port", "packet", "protocol", "bandwidth", "latency", "TCP/IP"];

const BOOK: ApiSchemas["WordBook"] = {
  id: "networks",
  fieldId: "it",
  subjectId: "networks",
  title: "Network Terms",
  titleZh: "计算机网络词汇",
  titleEn: "Network Terms",
  wordCount: HEADWORDS.length,
  dictionaryIds: [NETWORKS.id],
};

const ITEMS = HEADWORDS.map((headword, index) => ({
  bookId: BOOK.id,
  headword,
  order: index + 1,
  entryId: buildEntryId(NETWORKS.id, headword),
}));

/** Serves one word book, whose entries are in the sample networks dictionary. */
export class FakeBooks {
  readonly routes: FakeRoutes = {
    "/books": { get: () => ({ body: [BOOK] }) },
    "/books/{book_id}": {
      get: ({ parameters }) =>
        parameters.book_id === BOOK.id
          ? { body: { ...BOOK, items: ITEMS } }
          : buildErrorResponse(404, "not_found", "This word book does not exist."),
    },
  };
}
