/** @jest-environment ./dev/testing/time-zone-environment.js */
import {
  buildCard,
  buildCards,
  buildDeck,
  buildPlan,
  buildStudyDay,
  buildWords,
  TODAY,
} from "@/dev/fixtures/study-records";
import { toDateString } from "@/src/lib/dates/calendar";
import type { CardState } from "@/src/lib/user-data/records";

import { computePlanProgress, listSessionCards, type PlanContents } from "./plan-progress";

/** A plan of 5 new words a day on a book of 8. */
function buildContents(cards: CardState[], overrides: Partial<PlanContents> = {}): PlanContents {
  return {
    plan: buildPlan(),
    deck: buildDeck(cards),
    bookWords: buildWords(8),
    studyDays: [],
    ...overrides,
  };
}

function buildAddedCard(headword: string, addedAt = "2027-02-01T00:00:00.000Z"): CardState {
  return buildCard(headword, { stage: 0, lastGrade: null, addedAt });
}

function listSessionHeadwords(...plans: PlanContents[]): string[] {
  return listSessionCards(plans, TODAY).map(({ headword }) => headword);
}

describe("counts", () => {
  test("separate learned, mastered and due cards", () => {
    const contents = buildContents([
      buildCard("word0", { nextDue: "2027-02-01" }),
      buildCard("word1", { nextDue: "2027-03-02" }),
      buildCard("word2", { stage: 7 }),
      buildAddedCard("extra"),
    ]);
    expect(computePlanProgress(contents, TODAY)).toMatchObject({
      learnedCount: 3,
      masteredCount: 1,
      dueCount: 1,
    });
  });

  test("include an added word of the book only once", () => {
    const contents = buildContents([buildAddedCard("word7"), buildAddedCard("extra")]);
    expect(computePlanProgress(contents, TODAY).wordCount).toBe(9);
  });

  test.each([
    ["paused", buildPlan({ status: "paused" })],
    ["upcoming", buildPlan({ startDate: "2027-03-02" })],
  ])("offer nothing while the plan is %s", (status, plan) => {
    const contents = buildContents(buildCards(2), { plan });
    expect(computePlanProgress(contents, TODAY)).toMatchObject({
      status,
      dueCount: 0,
      newCount: 0,
    });
    expect(listSessionHeadwords(contents)).toEqual([]);
  });

  test("follow the local date after a flight from Berlin to Shanghai", () => {
    const contents = buildContents([buildCard("word0", { nextDue: "2027-03-02" })], {
      studyDays: [buildStudyDay({ date: "2027-03-01", newCount: 5 })],
    });
    setTimeZone("Asia/Shanghai");
    const today = toDateString(new Date("2027-03-02T06:00:00+08:00"));
    expect(computePlanProgress(contents, today)).toMatchObject({ dueCount: 1, newCount: 5 });
  });
});

test.each([
  ["does not accumulate over missed days", [{ date: "2027-02-01", newCount: 1 }], 5],
  ["is shared between devices", [{ newCount: 1 }, { deviceId: "tablet", newCount: 2 }], 2],
  ["ignores other plans", [{ planId: "other", newCount: 5 }], 5],
  ["ignores reviews", [{ reviewCount: 40 }], 5],
  ["is never negative", [{ newCount: 20 }], 0],
])("the quota %s", (_name, days, expectedCount) => {
  const contents = buildContents([], { studyDays: days.map(buildStudyDay) });
  expect(computePlanProgress(contents, TODAY).newCount).toBe(expectedCount);
});

describe("a plan is done", () => {
  const masteredCards = buildCards(8, { stage: 7 });

  test("when all its words are mastered", () => {
    expect(computePlanProgress(buildContents(masteredCards), TODAY).status).toBe("done");
  });

  test.each([
    ["a book word has no card", buildContents(masteredCards.slice(1))],
    ["an added word is new", buildContents([...masteredCards, buildAddedCard("extra")])],
    ["it has no words", buildContents([], { bookWords: [] })],
    ["its book is unknown", buildContents(masteredCards, { bookWords: undefined })],
  ])("unless %s", (_name, contents) => {
    expect(computePlanProgress(contents, TODAY).status).toBe("active");
  });
});

describe("a session", () => {
  test("takes the latest added words before the book's, up to the quota", () => {
    const contents = buildContents([
      buildAddedCard("word1"),
      buildAddedCard("extra", "2027-02-02T00:00:00.000Z"),
    ]);
    expect(listSessionHeadwords(contents)).toEqual(["extra", "word1", "word0", "word2", "word3"]);
  });

  test("has the new words of every plan before any review", () => {
    const reviewPlan = buildContents([buildCard("review")], { bookWords: [] });
    const newPlan = buildContents([], {
      plan: buildPlan({ id: "other" }),
      bookWords: buildWords(1),
    });
    expect(listSessionHeadwords(reviewPlan, newPlan)).toEqual(["word0", "review"]);
  });

  test("reviews the longest overdue card first", () => {
    const cards = [buildCard("due"), buildCard("overdue", { nextDue: "2027-01-01" })];
    expect(listSessionHeadwords(buildContents(cards, { bookWords: [] }))).toEqual([
      "overdue",
      "due",
    ]);
  });
});
