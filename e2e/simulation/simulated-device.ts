import { MemoryStorage } from "@/dev/fakes/memory-storage";
import { loadSyncClient, type SyncClient } from "@/dev/node/sync-client";
import type { ApiClient } from "@/src/lib/api/api-client";

class InjectedFault extends Error {}

/** Stops writing after `remainingWriteCount` values, also in the middle of a batch. */
class CrashingStorage extends MemoryStorage {
  remainingWriteCount = Infinity;

  override async multiSet(pairs: [string, string][]): Promise<void> {
    for (const pair of pairs) {
      if (this.remainingWriteCount-- <= 0) throw new InjectedFault();
      await super.multiSet([pair]);
    }
  }
}

/** The app's sync code on a phone whose network, clock and power the simulation controls. */
export class SimulatedDevice {
  client: SyncClient;
  isOnline = true;
  skewMs = 0;
  private readonly storage = new CrashingStorage();

  constructor(private readonly api: ApiClient) {
    api.interceptors.request.use((request) => {
      if (!this.isOnline) throw new InjectedFault();
      return request;
    });
  }

  async launchApp(): Promise<void> {
    const getDeviceTime = () => Date.now() + this.skewMs;
    this.client = await loadSyncClient(this.api, this.storage, { getDeviceTime });
  }

  async syncRecords(): Promise<void> {
    try {
      await this.client.synchronizer.syncRecords();
    } catch (error) {
      if (!(error instanceof InjectedFault)) throw error;
    }
  }

  /** The server stores the push, but its response never arrives. */
  async syncWithDroppedResponse(): Promise<void> {
    const interceptorId = this.api.interceptors.response.use((response) => {
      if (Object.values(response.data.winners).flat().length > 0) throw new InjectedFault();
      return response;
    });
    await this.syncRecords();
    this.api.interceptors.response.eject(interceptorId);
  }

  async syncWithEditInFlight(applyEdit: () => Promise<void>): Promise<void> {
    const interceptorId = this.api.interceptors.request.use(async (request) => {
      this.api.interceptors.request.eject(interceptorId);
      await applyEdit();
      return request;
    });
    await this.syncRecords();
  }

  async syncWithCrash(completedWriteCount: number): Promise<void> {
    this.storage.remainingWriteCount = completedWriteCount;
    await this.syncRecords();
    this.storage.remainingWriteCount = Infinity;
    await this.launchApp();
  }
}
