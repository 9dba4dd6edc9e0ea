/** @jest-environment ./dev/testing/time-zone-environment.js */

import { toDateString } from "@/src/lib/dates/calendar";

import { countStreak, type DailyKey, hasFullDay } from "./streak";

const TODAY = "2027-03-05";

function buildDay(date: string): DailyKey[] {
  return [
    { date, kind: "word" },
    { date, kind: "translation" },
  ];
}

function buildMarchDays(...days: number[]): DailyKey[] {
  return days.flatMap((day) => buildDay(`2027-03-0${day}`));
}

function countMarchStreak(doneKeys: DailyKey[], publishedKeys = buildMarchDays(1, 2, 3, 4, 5, 6)) {
  return countStreak(doneKeys, TODAY, async (gap) => hasFullDay(publishedKeys, gap));
}

test.each([
  ["is 0 for a new user", [], 0],
  ["includes a finished today", [3, 4, 5], 3],
  ["survives an unfinished today", [3, 4], 2],
  ["ends at a missed day", [1, 2, 4, 5], 2],
  ["is 0 after a missed yesterday", [2, 3], 0],
  ["ignores a date that is still ahead in this time zone", [5, 6], 1],
])("the streak %s", async (_, doneDays, expectedLength) => {
  expect(await countMarchStreak(buildMarchDays(...doneDays))).toBe(expectedLength);
});

test("a day with one of two items done ends the streak", async () => {
  expect(
    await countMarchStreak([...buildMarchDays(3, 5), { date: "2027-03-04", kind: "word" }]),
  ).toBe(1);
});

test("days without published items do not end the streak", async () => {
  expect(await countMarchStreak(buildMarchDays(1, 4), buildMarchDays(1, 4, 5))).toBe(2);
});

test("a day whose word was withdrawn does not end the streak", async () => {
  const doneKeys = buildMarchDays(3, 5);
  expect(
    await countMarchStreak(doneKeys, [...doneKeys, { date: "2027-03-04", kind: "translation" }]),
  ).toBe(2);
});

test("an evening and the next morning in UTC+8 are two days", async () => {
  setTimeZone("Asia/Shanghai");
  const evening = toDateString(new Date("2027-03-01T21:00+08:00"));
  const morning = toDateString(new Date("2027-03-02T07:30+08:00"));
  expect(await countStreak([evening, morning].flatMap(buildDay), morning, async () => true)).toBe(
    2,
  );
});
