import type { FakeRoutes } from "./fake-route";

export class FakeAccounts {
  readonly routes: FakeRoutes = {};
}
