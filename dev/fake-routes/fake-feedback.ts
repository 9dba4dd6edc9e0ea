import type { FakeRoutes } from "./fake-route";

export class FakeFeedback {
  readonly routes: FakeRoutes = {};
}
