import { buildCard, buildPlan } from "@/dev/fixtures/study-records";
import { launchSignedInDevice, syncDevices } from "@/dev/testing/sync-device";

import { findDuplicatePlans, keepPlan } from "./duplicate-plans";

beforeEach(() => jest.useFakeTimers());

async function launchWithTwoPlans(cards = []) {
  const device = await launchSignedInDevice();
  const { userData } = device.session;
  await userData.plans.edit(() => [buildPlan({ id: "first" }), buildPlan({ id: "second" })]);
  await userData.cards.edit(() => cards);
  await syncDevices(device);
  return device;
}

function choosePlan({ session }, planId) {
  return keepPlan(session.userData, planId, session.store.getState().syncScheduler.syncOrThrow);
}

function listLivePlanIds({ session }) {
  return session.userData.plans.list().flatMap((plan) => (plan.deleted ? [] : [plan.id]));
}

test("a deleted plan and a plan of another book are no duplicates", () => {
  const plans = [
    buildPlan(),
    buildPlan({ id: "deleted", deleted: true }),
    buildPlan({ id: "law", bookId: "law" }),
  ];

  expect(findDuplicatePlans(plans)).toEqual([]);
});

test.each([
  ["lacks", [], 5],
  ["has not graded", [buildCard("router", { planId: "first", stage: 0, lastGrade: null })], 5],
  ["has graded", [buildCard("router", { planId: "first", stage: 2 })], 2],
])("a word that the kept plan %s ends at the right stage", async (_, ownCards, expectedStage) => {
  const device = await launchWithTwoPlans([
    ...ownCards,
    buildCard("router", { planId: "second", stage: 5 }),
  ]);

  await choosePlan(device, "first");
  await syncDevices(device);

  expect(device.session.userData.cards.get("first/router").stage).toBe(expectedStage);
});

test("a choice that another device has synced stands", async () => {
  const a = await launchWithTwoPlans();
  const b = await launchSignedInDevice({ server: a.server });
  await choosePlan(a, "first");
  await syncDevices(a);

  await choosePlan(b, "second");

  expect(listLivePlanIds(b)).toEqual(["first"]);
});

test("opposite choices made before either is synced leave one plan", async () => {
  const a = await launchWithTwoPlans();
  const b = await launchSignedInDevice({ server: a.server });

  await choosePlan(a, "first");
  jest.setSystemTime(Date.now() + 100);
  await choosePlan(b, "second");
  await syncDevices(a, b, a);

  expect([listLivePlanIds(a), listLivePlanIds(b)]).toEqual([["second"], ["second"]]);
});

test("offline, the choice fails and both plans stay", async () => {
  const device = await launchWithTwoPlans();
  device.server.mode = "offline";

  await expect(choosePlan(device, "first")).rejects.toMatchObject({ kind: "offline" });

  expect(listLivePlanIds(device)).toEqual(["first", "second"]);
});
