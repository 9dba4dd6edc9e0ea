/** @jest-environment ./dev/testing/time-zone-environment.js */
import { buildCard, TODAY } from "@/dev/fixtures/study-records";
import { toDateString } from "@/src/lib/dates/calendar";

import { applyAnswer, isDue } from "./schedule";

test.each([
  [0, "2027-03-03"],
  [1, "2027-03-05"],
  [2, "2027-03-08"],
  [3, "2027-03-16"],
  [4, "2027-03-31"],
  [5, "2027-04-30"],
])("Know at stage %i schedules the next stage from the day of grading", (stage, nextDue) => {
  const overdueCard = buildCard("router", { stage, nextDue: "2027-01-01" });
  expect(applyAnswer(overdueCard, "know", TODAY)).toMatchObject({ stage: stage + 1, nextDue });
});

test.each([6, 7])("Know at stage %i gives stage 7", (stage) => {
  expect(applyAnswer(buildCard("router", { stage }), "know", TODAY).stage).toBe(7);
});

test("Vague keeps the stage and returns the card tomorrow", () => {
  const card = applyAnswer(buildCard("router", { stage: 4 }), "vague", TODAY);
  expect(card).toMatchObject({ stage: 4, lapses: 0, nextDue: "2027-03-02" });
});

test("Forgot resets the stage, counts a lapse and returns the card today", () => {
  const card = applyAnswer(buildCard("router", { stage: 3, lapses: 2 }), "forgot", TODAY);
  expect(card).toMatchObject({ stage: 0, lapses: 3, nextDue: TODAY });
});

test.each([
  ["a mastered card", { stage: 7 }],
  ["an ungraded card", { stage: 0, lastGrade: null }],
])("%s is never due", (_name, overrides) => {
  expect(isDue(buildCard("router", overrides), "2099-01-01")).toBe(false);
});

test("Vague at the start of a 25-hour day is not due at its end", () => {
  setTimeZone("Europe/Berlin");
  const gradeDate = toDateString(new Date("2027-10-31T00:30:00+02:00"));

  const card = applyAnswer(buildCard("router"), "vague", gradeDate);

  expect(card.nextDue).toBe("2027-11-01");
  expect(isDue(card, toDateString(new Date("2027-10-31T23:30:00+01:00")))).toBe(false);
});
