import type { ApiSchemas } from "@/src/lib/api/api-client";

import type { FakeRoutes } from "./fake-route";

/** Answers every query with the lists that a test has set. */
export class FakeSuggestions {
  words: ApiSchemas["Suggestion"][] = [];
  candidates: ApiSchemas["RankedCandidate"][] = [];

  readonly routes: FakeRoutes = {
    "/suggest": { post: () => ({ body: { suggestions: this.words } }) },
    "/rerank": { post: () => ({ body: { candidates: this.candidates } }) },
  };
}
