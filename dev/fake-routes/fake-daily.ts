import type { FakeRoutes } from "./fake-route";

export class FakeDaily {
  readonly routes: FakeRoutes = {};
}
