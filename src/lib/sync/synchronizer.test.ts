import {
  buildCard,
  buildCards,
  buildPlan,
  PLAN_ID,
  buildWord,
  TODAY,
} from "@/dev/fixtures/study-records";
import {
  interceptNextSync,
  launchDevice,
  launchSignedInDevice,
  listFavourites,
  saveFavourites,
  signInAndSync,
  syncDevices,
} from "@/dev/testing/sync-device";
import { addWordsToPlan } from "@/src/lib/study/plans/plan-edits";
import { countPendingRecords } from "@/src/lib/user-data/user-data";

import { PAGE_SIZE } from "./synchronizer";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());

async function launchTwoDevices(hardwareOfA = {}) {
  const a = await launchSignedInDevice(hardwareOfA);
  return [a, await launchSignedInDevice({ server: a.server })];
}

function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

function listPushes(server) {
  return server.requests
    .filter(({ route }) => route === "POST /sync")
    .map(({ body }) => body.changes);
}

test("grades and a stale device's plan edit both survive", async () => {
  const [a, b] = await launchTwoDevices();
  await a.session.userData.plans.edit(() => [buildPlan()]);
  await syncDevices(a, b);

  await a.session.userData.cards.edit(() => buildCards(20));
  await b.session.userData.plans.edit(() => [buildPlan({ newPerDay: 50 })]);
  await syncDevices(a, b, a);

  for (const { session } of [a, b]) {
    expect(session.userData.cards.list()).toHaveLength(20);
    expect(session.userData.plans.get(PLAN_ID).newPerDay).toBe(50);
  }
});

test("a new device's 2 favourites join the account's 30", async () => {
  const a = await launchSignedInDevice();
  await saveFavourites(
    a,
    Array.from({ length: 30 }, (_, index) => `word${index}`),
  );
  await syncDevices(a);
  const b = await launchDevice({ server: a.server });
  await saveFavourites(b, ["router", "enzyme"]);

  await signInAndSync(b);
  await syncDevices(a);

  expect([listFavourites(a).length, listFavourites(b).length]).toEqual([32, 32]);
});

test("favourites added offline on two devices reach both", async () => {
  const [a, b] = await launchTwoDevices();
  await saveFavourites(a, ["router"]);
  await saveFavourites(b, ["enzyme"]);

  await syncDevices(a, b, a);

  expect(listFavourites(a)).toEqual(["enzyme", "router"]);
  expect(listFavourites(b)).toEqual(["enzyme", "router"]);
});

test("a device that was offline for 90 days does not restore a deleted favourite", async () => {
  const [a, b] = await launchTwoDevices();
  await saveFavourites(a, ["router"]);
  await syncDevices(a, b);
  await saveFavourites(a, ["router"], { deleted: true });
  await syncDevices(a);

  advanceClock(90 * 24 * HOUR_MS);
  await syncDevices(b, a);

  expect([listFavourites(a), listFavourites(b)]).toEqual([[], []]);
});

test("a favourite added during a request is sent by the next one", async () => {
  const [a, b] = await launchTwoDevices();
  interceptNextSync(a.server, () => saveFavourites(a, ["router"]));

  await syncDevices(a, b);

  expect(listFavourites(b)).toEqual(["router"]);
});

test("the acknowledgement of a record does not undo its edit during the request", async () => {
  const [a, b] = await launchTwoDevices();
  await saveFavourites(a, ["router"]);
  interceptNextSync(a.server, () => saveFavourites(a, ["router"], { deleted: true }));

  await syncDevices(a, b);

  expect([listFavourites(a), listFavourites(b)]).toEqual([[], []]);
});

test("an edit from a clock 1 h fast loses to a deletion a minute later", async () => {
  let skewMs = 0;
  const [a, b] = await launchTwoDevices({ getDeviceTime: () => Date.now() + skewMs });
  skewMs = HOUR_MS;
  await saveFavourites(a, ["router"]);
  await syncDevices(a, b);

  advanceClock(MINUTE_MS);
  await saveFavourites(b, ["router"], { deleted: true });
  await syncDevices(b, a);

  expect([listFavourites(a), listFavourites(b)]).toEqual([[], []]);
});

test("a device whose clock says 1970 uploads its favourite and keeps the account's", async () => {
  const a = await launchSignedInDevice();
  await saveFavourites(a, ["enzyme"]);
  const b = await launchDevice({ server: a.server, getDeviceTime: () => 0 });
  await saveFavourites(b, ["router"]);

  await signInAndSync(b);
  await syncDevices(a, b);

  expect(listFavourites(a)).toEqual(["enzyme", "router"]);
  expect(listFavourites(b)).toEqual(["enzyme", "router"]);
});

test("the clock stays corrected after a restart", async () => {
  const device = await launchSignedInDevice({ getDeviceTime: () => Date.now() - HOUR_MS });

  const { session } = await launchDevice(device);

  expect(session.userData.getNow()).toBe(Date.now());
});

test("adding a word to a plan does not reset its grade on another device", async () => {
  const [a, b] = await launchTwoDevices();
  await a.session.userData.cards.edit(() => [buildCard("router", { stage: 3 })]);
  advanceClock(MINUTE_MS);

  await addWordsToPlan(b.session.userData, PLAN_ID, [buildWord("router")], TODAY);
  await syncDevices(b, a, b);

  expect(b.session.userData.cards.list()).toMatchObject([{ stage: 3 }]);
});

test("a large upload is paged, with the plan in the first page", async () => {
  const device = await launchSignedInDevice();
  await device.session.userData.cards.edit(() => buildCards(PAGE_SIZE));
  await device.session.userData.plans.edit(() => [buildPlan()]);

  await syncDevices(device);

  const [first, second] = listPushes(device.server).slice(-2);
  expect([first.plans.length, first.cards.length, second.cards.length]).toEqual([
    1,
    PAGE_SIZE - 1,
    1,
  ]);
});

test("a record that the server finds invalid stays pending but is not sent again", async () => {
  const device = await launchSignedInDevice();
  await saveFavourites(device, ["invalid", "router"]);
  interceptNextSync(device.server, ({ winners }) => winners.favourites.shift());

  await syncDevices(device, device);

  expect(countPendingRecords(device.session.userData)).toBe(1);
  expect(listPushes(device.server).at(-1).favourites).toEqual([]);
});

test("a page that could not be stored is pulled again after a restart", async () => {
  const [a, b] = await launchTwoDevices();
  await saveFavourites(a, ["router"]);
  await syncDevices(a);
  interceptNextSync(b.server, () => {
    jest.spyOn(b.session.userData.favourites, "write").mockRejectedValue(new Error("disk full"));
  });
  await syncDevices(b);

  const restarted = await launchDevice(b);
  await syncDevices(restarted);

  expect(listFavourites(restarted)).toEqual(["router"]);
});
