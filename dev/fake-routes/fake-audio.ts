import type { FakeRoutes } from "./fake-route";

export class FakeAudio {
  readonly routes: FakeRoutes = {};
}
