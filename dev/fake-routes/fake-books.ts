import type { FakeRoutes } from "./fake-route";

export class FakeBooks {
  readonly routes: FakeRoutes = {};
}
