import type { FakeRoutes } from "./fake-route";

export class FakeSuggestions {
  readonly routes: FakeRoutes = {};
}
