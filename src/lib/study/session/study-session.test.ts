import { MemoryStorage } from "@/dev/fakes/memory-storage";
import {
  buildCard,
  buildPlan,
  loadSignedOutData,
  PLAN_ID,
  TODAY,
} from "@/dev/fixtures/study-records";
import type { UserData } from "@/src/lib/user-data/user-data";

import { StudySession } from "./study-session";
import type { Answer } from "../rules/schedule";

const CARDS = ["router", "packet", "port"].map((headword) => buildCard(headword, { stage: 2 }));

let storage: MemoryStorage;
let userData: UserData;
let session: StudySession;

beforeEach(async () => {
  storage = new MemoryStorage();
  userData = await loadSignedOutData(storage);
  await userData.plans.edit(() => [buildPlan()]);
  await userData.cards.edit(() => CARDS);
  session = new StudySession(userData, CARDS, () => TODAY);
});

function answerCard(answer: Answer): Promise<void> {
  session.revealCard();
  return session.answerCard(answer);
}

function getCard(headword: string) {
  return userData.cards.list().find((card) => card.headword === headword);
}

function listRemainingHeadwords(): string[] {
  const { queue, queueIndex } = session.store.getState();
  return queue.slice(queueIndex).map(({ headword }) => headword);
}

test("a grade survives a restart in the middle of the session", async () => {
  await answerCard("know");
  expect((await loadSignedOutData(storage)).cards.list()[0]?.stage).toBe(3);
});

test("mastering every card leaves the plan's record unchanged", async () => {
  const plan = userData.plans.get(PLAN_ID);
  while (listRemainingHeadwords().length > 0) await session.answerCard("mastered");
  expect(userData.plans.get(PLAN_ID)).toBe(plan);
});

test("Forgot queues one copy at the end", async () => {
  await answerCard("forgot");
  expect(listRemainingHeadwords()).toEqual(["packet", "port", "router"]);
});

test("the repeat of a forgotten card is not counted as another review", async () => {
  for (const answer of ["forgot", "know", "know", "know"] as const) await answerCard(answer);
  expect(userData.studyDays.list()).toMatchObject([{ newCount: 0, reviewCount: 3 }]);
});

test("a second grade during the save is ignored", async () => {
  session.revealCard();
  await Promise.all([session.answerCard("know"), session.answerCard("know")]);

  expect(userData.cards.list().map(({ stage }) => stage)).toEqual([3, 2, 2]);
  expect(userData.studyDays.list()).toMatchObject([{ reviewCount: 1 }]);
});

test("a card cannot be graded before it is revealed", async () => {
  await session.answerCard("know");
  expect(getCard("router")?.stage).toBe(2);
});

test("a failed write keeps the card on screen", async () => {
  storage.writeError = new Error("disk full");
  await expect(answerCard("forgot")).rejects.toThrow("disk full");
  expect(listRemainingHeadwords()).toEqual(["router", "packet", "port"]);
});

test.each(["cards", "studyDays"] as const)(
  "a retry after a failed write of %s counts once",
  async (name) => {
    jest.spyOn(userData[name], "edit").mockRejectedValueOnce(new Error("disk full"));
    await expect(answerCard("know")).rejects.toThrow("disk full");

    await answerCard("know");

    expect(getCard("router")?.stage).toBe(3);
    expect(userData.studyDays.list()).toMatchObject([{ reviewCount: 1 }]);
  },
);

describe("undo", () => {
  test("restores the card, the count and the queue", async () => {
    await answerCard("forgot");
    await session.undoAnswer();

    expect(userData.cards.list()).toMatchObject(CARDS);
    expect(userData.studyDays.list()).toMatchObject([{ reviewCount: 0 }]);
    expect(listRemainingHeadwords()).toEqual(["router", "packet", "port"]);
  });

  test("is a later edit than the grade", async () => {
    await answerCard("know");
    const gradedAt = getCard("router")?.updatedAt ?? NaN;
    await session.undoAnswer();
    expect(getCard("router")?.updatedAt).toBeGreaterThan(gradedAt);
  });
});

describe("after a sync during the session", () => {
  test("a grade builds on the synced card", async () => {
    await userData.cards.edit(() => [buildCard("router", { lapses: 4 })]);
    await answerCard("forgot");
    expect(getCard("router")?.lapses).toBe(5);
  });

  test("a card that another device has reviewed is skipped", async () => {
    await userData.cards.edit(() => [buildCard("packet", { nextDue: "2027-03-08" })]);
    await answerCard("know");
    expect(listRemainingHeadwords()).toEqual(["port"]);
  });

  test("the cards of a deleted plan are skipped", async () => {
    await userData.plans.edit(() => [buildPlan({ deleted: true })]);
    await answerCard("know");
    expect(listRemainingHeadwords()).toEqual([]);
  });
});
