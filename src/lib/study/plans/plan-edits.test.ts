import {
  buildCard,
  buildPlan,
  buildWord,
  buildWords,
  loadSignedOutData,
  PLAN_ID,
  TODAY,
} from "@/dev/fixtures/study-records";
import type { UserData } from "@/src/lib/user-data/user-data";

import { addWordsToPlan, createPlan, updatePlan } from "./plan-edits";

let userData: UserData;

beforeEach(async () => {
  userData = await loadSignedOutData();
  await createPlan(userData, buildPlan());
});

test("a second plan for a book resolves to the existing one", async () => {
  expect(await createPlan(userData, buildPlan({ id: "second" }))).toBe(PLAN_ID);
  expect(userData.plans.list()).toHaveLength(1);
});

test("a book whose plan was deleted gets a new plan", async () => {
  await updatePlan(userData, PLAN_ID, { deleted: true });
  expect(await createPlan(userData, buildPlan({ id: "second" }))).toBe("second");
});

test("an edit leaves a deleted plan unchanged", async () => {
  await updatePlan(userData, PLAN_ID, { deleted: true });
  await updatePlan(userData, PLAN_ID, { newPerDay: 50 });
  expect(userData.plans.get(PLAN_ID)).toMatchObject({ deleted: true, newPerDay: 5 });
});

test("adding a learned word keeps its progress", async () => {
  await userData.cards.edit(() => [buildCard("router", { stage: 4 })]);

  expect(await addWordsToPlan(userData, PLAN_ID, [buildWord("router")], TODAY)).toBe(0);
  expect(userData.cards.list()).toMatchObject([{ stage: 4 }]);
});

test("a word whose first grade was undone can be added", async () => {
  await userData.cards.edit(() => [buildCard("router", { stage: 0, lastGrade: null })]);
  const [{ updatedAt }] = userData.cards.list();

  await addWordsToPlan(userData, PLAN_ID, [buildWord("router")], TODAY);

  expect(userData.cards.list()).toMatchObject([
    { addedAt: expect.any(String), updatedAt: updatedAt + 1 },
  ]);
});

test("an added card is older than any grade from another device", async () => {
  await addWordsToPlan(userData, PLAN_ID, [buildWord("router")], TODAY);
  expect(userData.cards.list()).toMatchObject([{ lastGrade: null, updatedAt: 0, isPending: true }]);
});

test("20,000 words are added once each", async () => {
  const words = [...buildWords(20_000), buildWord("word0")];
  expect(await addWordsToPlan(userData, PLAN_ID, words, TODAY)).toBe(20_000);
  expect(userData.cards.list()).toHaveLength(20_000);
});
