import { FAKE_SIGN_IN_CODE } from "@/dev/fake-routes/fake-accounts";
import { FakeServer } from "@/dev/fakeServer";
import { FakeSecureStore } from "@/dev/fakes/fake-secure-store";
import { MemoryStorage } from "@/dev/fakes/memory-storage";
import { buildWord } from "@/dev/fixtures/study-records";
import { type ApiClient, createApiClient } from "@/src/lib/api/api-client";
import { Session } from "@/src/lib/auth/session";
import type { Favourite } from "@/src/lib/user-data/records";

export const EMAIL = "ada@example.com";

interface Hardware {
  server: FakeServer;
  storage: MemoryStorage;
  secureStore: FakeSecureStore;
  getDeviceTime: () => number;
}

export interface SyncDevice extends Hardware {
  api: ApiClient;
  session: Session;
}

/** A SyncDevice, or the whole app. */
type HasSession = Pick<SyncDevice, "session">;

/** Loads a session without React. Passing an earlier device restarts the app on it. */
export async function launchDevice({
  server = new FakeServer(),
  storage = new MemoryStorage(),
  secureStore = new FakeSecureStore(),
  getDeviceTime = () => Date.now(),
}: Partial<Hardware> = {}): Promise<SyncDevice> {
  const api = createApiClient({ baseUrl: "http://api.test", adapter: server.adapter }, () => "en");
  const createUuid = () => crypto.randomUUID();
  const session = await Session.load({ api, storage, secureStore, createUuid, getDeviceTime });
  return { server, storage, secureStore, getDeviceTime, api, session };
}

export async function launchSignedInDevice(hardware: Partial<Hardware> = {}): Promise<SyncDevice> {
  const device = await launchDevice(hardware);
  await signInAndSync(device);
  return device;
}

export async function signInAndSync(device: HasSession, email = EMAIL): Promise<void> {
  await device.session.signIn({ email, code: FAKE_SIGN_IN_CODE });
  await syncDevices(device);
}

/** Syncs each device in turn. */
export async function syncDevices(...devices: HasSession[]): Promise<void> {
  for (const { session } of devices) await session.store.getState().syncScheduler?.requestSync();
}

export function saveFavourites(
  { session }: HasSession,
  headwords: string[],
  overrides: Partial<Favourite> = {},
): Promise<void> {
  const defaults = { sentence: null, createdAt: new Date().toISOString(), deleted: false };
  return session.userData.favourites.edit(() =>
    headwords.map((headword) => ({
      id: headword,
      ...buildWord(headword),
      ...defaults,
      ...overrides,
    })),
  );
}

/** Returns the sorted headwords of the favourites that the user sees. */
export function listFavourites({ session }: HasSession): string[] {
  const favourites = session.userData.favourites.list().filter(({ deleted }) => !deleted);
  return favourites.map(({ headword }) => headword).sort();
}

/** Runs `callback` after the server has handled the next sync, and before its response arrives. */
export function interceptNextSync(server: FakeServer, callback: (body: unknown) => unknown): void {
  const route = server.routes["/sync"];
  const handleSync = route?.post;
  if (!handleSync) throw new Error("server has no handler for POST /sync");
  route.post = async (request) => {
    route.post = handleSync;
    const response = await handleSync(request);
    await callback(response.body);
    return response;
  };
}
