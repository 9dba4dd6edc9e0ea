import {
  launchDevice,
  launchSignedInDevice,
  listFavourites,
  saveFavourites,
  signInAndSync,
  syncDevices,
} from "@/dev/testing/sync-device";
import { listKeys } from "@/src/lib/storage/key-value-storage";

beforeEach(() => jest.useFakeTimers());

async function launchWithFavourite() {
  const device = await launchSignedInDevice();
  await saveFavourites(device, ["router"]);
  return device;
}

/** Also waits for the handling of a 401, which outlasts the sync. */
async function syncUntilIdle(device) {
  await syncDevices(device);
  await jest.runAllTimersAsync();
}

async function deleteWithLostResponse({ server, session }) {
  const route = server.routes["/account"];
  const handleDeletion = route.delete;
  jest.spyOn(route, "delete").mockImplementationOnce((request) => {
    handleDeletion(request);
    return { status: 504 };
  });
  await expect(session.deleteAccount()).rejects.toMatchObject({ kind: "timeout" });
}

async function deleteOnOtherDevice(device) {
  const otherDevice = await launchSignedInDevice({ server: device.server });
  await otherDevice.session.deleteAccount();
  await syncUntilIdle(device);
}

async function restartDevice(device) {
  jest.clearAllTimers();
  await syncUntilIdle(await launchDevice(device));
}

test("deleting the account erases all of its storage keys", async () => {
  const device = await launchWithFavourite();
  await device.storage.setItem(`${device.session.userData.namespace}/history`, "{}");

  await device.session.deleteAccount();

  expect(await listKeys(device.storage, "users/")).toEqual([]);
});

test.each(["offline", "unauthorized"])(
  "a deletion that fails as %s keeps the data",
  async (mode) => {
    const device = await launchWithFavourite();
    device.server.mode = mode;
    await expect(device.session.deleteAccount()).rejects.toMatchObject({ kind: mode });
    device.server.mode = "normal";

    await syncUntilIdle(device);

    expect(listFavourites(await launchDevice(device))).toEqual(["router"]);
  },
);

test("a deletion whose response was lost is finished after a restart", async () => {
  const device = await launchWithFavourite();
  await deleteWithLostResponse(device);

  await restartDevice(device);

  expect(await listKeys(device.storage, "users/")).toEqual([]);
});

test("a deletion whose response was lost can be retried", async () => {
  const device = await launchWithFavourite();
  await deleteWithLostResponse(device);

  await device.session.deleteAccount();

  expect(device.session.store.getState().account).toBeNull();
});

test("a deletion that crashed while erasing is finished after a restart", async () => {
  const device = await launchWithFavourite();
  jest.spyOn(device.storage, "multiRemove").mockRejectedValueOnce(new Error("crash"));
  await expect(device.session.deleteAccount()).rejects.toThrow("crash");

  await restartDevice(device);

  expect(await listKeys(device.storage, "users/")).toEqual([]);
});

test("a deletion on another device leaves the data in use", async () => {
  const device = await launchWithFavourite();

  await deleteOnOtherDevice(device);

  expect(listFavourites(await launchDevice(device))).toEqual(["router"]);
});

test.each([
  ["signing out", (device) => device.session.signOut()],
  ["signing in", (device) => signInAndSync(device)],
])("after a deletion on another device, %s erases the data", async (_, switchAccount) => {
  const device = await launchWithFavourite();
  const { namespace } = device.session.userData;
  await deleteOnOtherDevice(device);

  await switchAccount(device);

  expect(await listKeys(device.storage, `${namespace}/`)).toEqual([]);
});
