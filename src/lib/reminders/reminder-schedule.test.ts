import { buildCards, buildDeck, buildPlan, TODAY } from "@/dev/fixtures/study-records";
import type { PlanDeck } from "@/src/lib/study/rules/plan-progress";
import type { Plan } from "@/src/lib/user-data/records";

import { listReminders } from "./reminder-schedule";

const NOW = new Date(`${TODAY}T15:00`);

/** A plan with 5 cards that become due on `nextDue`. */
function buildPlanDeck(nextDue: string, overrides: Partial<Plan> = {}): PlanDeck {
  return { plan: buildPlan(overrides), deck: buildDeck(buildCards(5, { nextDue })) };
}

test.each([
  ["cards due today", buildPlanDeck(TODAY), "2027-03-01T20:00"],
  [
    "cards due tomorrow",
    buildPlanDeck("2027-03-02", { reminderTime: "21:00" }),
    "2027-03-02T21:00",
  ],
  ["cards due in 60 days", buildPlanDeck("2027-04-30"), "2027-04-30T20:00"],
  [
    "a time that has passed today",
    buildPlanDeck(TODAY, { reminderTime: "08:00" }),
    "2027-03-02T08:00",
  ],
  [
    "a plan that starts later",
    buildPlanDeck(TODAY, { startDate: "2027-03-10" }),
    "2027-03-10T20:00",
  ],
])("the first reminder is the next possible one for %s", (_name, plan, expectedTime) => {
  expect(listReminders([plan], NOW)[0]).toEqual({ date: new Date(expectedTime), dueCount: 5 });
});

test.each([
  ["a paused plan", buildPlanDeck(TODAY, { status: "paused" })],
  ["a plan without cards", { plan: buildPlan(), deck: buildDeck([]) }],
  ["a mastered plan", { plan: buildPlan(), deck: buildDeck(buildCards(5, { stage: 7 })) }],
])("%s has no reminders", (_name, plan) => {
  expect(listReminders([plan], NOW)).toEqual([]);
});

test("plans with the same time share one reminder a day", () => {
  expect(
    listReminders([buildPlanDeck(TODAY), buildPlanDeck("2027-03-02")], NOW).slice(0, 2),
  ).toEqual([
    { date: new Date("2027-03-01T20:00"), dueCount: 5 },
    { date: new Date("2027-03-02T20:00"), dueCount: 10 },
  ]);
});

test("only the earliest 60 reminders of all plans are kept", () => {
  const plans = [buildPlanDeck(TODAY), buildPlanDeck(TODAY, { reminderTime: "18:00" })];
  const reminders = listReminders(plans, NOW);

  expect(reminders).toHaveLength(60);
  expect(reminders.at(-1)?.date).toEqual(new Date("2027-03-30T20:00"));
});
