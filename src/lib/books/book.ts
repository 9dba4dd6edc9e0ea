import type { ApiSchemas } from "@/src/lib/api/api-client";
import type { CachedRequest } from "@/src/lib/api/use-cached-request";

export type BookSummary = ApiSchemas["WordBook"];

/** A headword, and the entry whose senses are to be learned. */
export interface Word {
  headword: string;
  entryId: string;
}

export interface Book extends BookSummary {
  /** In teaching order. */
  words: Word[];
}

/** The reserved book that has no words of its own. The server never publishes it. */
export const MY_WORDS_BOOK_ID = "my-words";

export const bookListRequest: CachedRequest<BookSummary[]> = {
  key: "books",
  fetchValue: async (api) => (await api.get<BookSummary[]>("/books")).data,
};

export function buildBookRequest(bookId: string): CachedRequest<Book> {
  return {
    key: `books/${bookId}`,
    async fetchValue(api) {
      const path = `/books/${encodeURIComponent(bookId)}`;
      const { items, ...summary } = (await api.get<ApiSchemas["WordBookDetail"]>(path)).data;
      return { ...summary, words: items.map(({ headword, entryId }) => ({ headword, entryId })) };
    },
  };
}
