import type { FakeRoutes } from "./fake-route";

export class FakeTranslation {
  readonly routes: FakeRoutes = {};
}
