import { FakeServer } from "@/dev/fakeServer";
import { FakeBackHandler } from "@/dev/fakes/fake-back-handler";
import { MemoryPackStorage } from "@/dev/fakes/memory-pack-storage";
import { MemoryStorage } from "@/dev/fakes/memory-storage";
import type { ApiConnection } from "@/src/lib/api/api-client";
import type { PlatformServices } from "@/src/lib/platform/services";

/** One phone in memory. Launching the app twice on the same instance is a restart. */
export class TestServices implements PlatformServices {
  readonly apiConnection: ApiConnection;
  readonly backHandler = new FakeBackHandler();
  readonly packStorage = new MemoryPackStorage();
  readonly storage = new MemoryStorage();

  constructor(readonly server = new FakeServer()) {
    this.apiConnection = { baseUrl: "http://api.test", adapter: server.adapter };
  }
}
