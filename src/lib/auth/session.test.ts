import { buildErrorResponse } from "@/dev/fake-routes/fake-route";
import { MemoryStorage } from "@/dev/fakes/memory-storage";
import {
  EMAIL,
  interceptNextSync,
  launchDevice,
  launchSignedInDevice,
  listFavourites,
  saveFavourites,
  signInAndSync,
  syncDevices,
} from "@/dev/testing/sync-device";

const OTHER_EMAIL = "grace@example.com";

beforeEach(() => jest.useFakeTimers());

function listCloudFavourites({ server }, email = EMAIL) {
  const { favourites } = server.accounts.getOrCreateAccount(email).records.listRecords();
  return favourites.map(({ headword }) => headword);
}

/** An OS backup holds AsyncStorage but not the secure store. */
function backUpStorage({ storage }) {
  const backup = new MemoryStorage();
  storage.values.forEach((value, key) => backup.values.set(key, value));
  return backup;
}

test("a restart keeps the account and the device id", async () => {
  const device = await launchSignedInDevice();

  const { session } = await launchDevice(device);

  expect(session.store.getState().account.email).toBe(EMAIL);
  expect(session.userData.deviceId).toBe(device.session.userData.deviceId);
});

test("the next account on a device gets nothing of the previous one", async () => {
  const device = await launchDevice();
  await saveFavourites(device, ["enzyme", "router", "tort"]);
  await signInAndSync(device);
  await device.session.signOut();

  await signInAndSync(device, OTHER_EMAIL);

  expect(listFavourites(device)).toEqual([]);
  expect(listCloudFavourites(device, OTHER_EMAIL)).toEqual([]);
});

test("an account gets its favourites back after another has used the device, sent or not", async () => {
  const device = await launchSignedInDevice();
  await saveFavourites(device, ["enzyme", "router", "tort"]);
  await device.session.signOut();
  await signInAndSync(device, OTHER_EMAIL);
  await device.session.signOut();

  await signInAndSync(device);

  expect(listFavourites(device)).toEqual(["enzyme", "router", "tort"]);
});

test("a favourite deleted while signed out does not delete the account's", async () => {
  const device = await launchSignedInDevice();
  await saveFavourites(device, ["router"]);
  await device.session.signOut();
  jest.advanceTimersByTime(1);
  await saveFavourites(device, ["router"], { deleted: true });

  await signInAndSync(device);

  expect(listFavourites(device)).toEqual(["router"]);
});

test("signed-out data that could not be moved at sign-in is moved after a restart", async () => {
  const device = await launchDevice();
  await saveFavourites(device, ["router"]);
  device.storage.writeError = new Error("disk full");
  await signInAndSync(device);
  device.storage.writeError = null;

  await syncDevices(await launchDevice(device));

  expect(listCloudFavourites(device)).toEqual(["router"]);
});

test("signing out revokes the token", async () => {
  const { session, server } = await launchSignedInDevice();

  await session.signOut();
  await jest.runAllTimersAsync();

  expect(server.accounts.accountsByToken.size).toBe(0);
});

test("a response that arrives after sign-out is discarded", async () => {
  const device = await launchSignedInDevice();
  const accountData = device.session.userData;
  await saveFavourites(device, ["router"]);
  interceptNextSync(device.server, () => device.session.signOut());

  await syncDevices(device);

  expect(accountData.favourites.get("router").isPending).toBe(true);
  expect(listFavourites(device)).toEqual([]);
});

test("a backup restored after sign-out and reinstall is signed out and sends no token", async () => {
  const device = await launchSignedInDevice();
  const backup = backUpStorage(device);
  await device.session.signOut();

  const { session, server } = await launchDevice({
    storage: backup,
    secureStore: device.secureStore,
  });
  await expect(session.signIn({ email: EMAIL, code: "000000" })).rejects.toThrow();

  expect(session.store.getState().account).toBeNull();
  expect(server.requests.map(({ headers }) => headers.has("Authorization"))).toEqual([false]);
});

test("a backup restored to a second phone gets its own device id", async () => {
  const device = await launchSignedInDevice();

  const { session } = await launchDevice({ storage: backUpStorage(device) });

  expect(session.userData.deviceId).not.toBe(device.session.userData.deviceId);
});

test("a reinstall is signed out although the Keychain survives it", async () => {
  const { secureStore } = await launchSignedInDevice();

  const { session } = await launchDevice({ secureStore });

  expect(session.store.getState().account).toBeNull();
});

test("changes that a 401 held back are sent after the next sign-in", async () => {
  const device = await launchSignedInDevice();
  device.server.accounts.accountsByToken.clear();
  await saveFavourites(device, ["router"]);
  await jest.runAllTimersAsync();

  await signInAndSync(await launchDevice(device));

  expect(listCloudFavourites(device)).toEqual(["router"]);
});

test("a late 401 for the previous token does not expire the current one", async () => {
  const device = await launchSignedInDevice();
  device.server.routes["/fields"] = {
    get: async () => {
      await signInAndSync(device, OTHER_EMAIL);
      return buildErrorResponse(401, "invalid_token", "Please sign in again.");
    },
  };

  await expect(device.api.get("/fields")).rejects.toMatchObject({ kind: "unauthorized" });
  await jest.runAllTimersAsync();

  expect(device.session.store.getState().account.token).not.toBeNull();
});
