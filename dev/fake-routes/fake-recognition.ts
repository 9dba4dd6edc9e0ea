import type { FakeRoutes } from "./fake-route";

export class FakeRecognition {
  readonly routes: FakeRoutes = {};
}
