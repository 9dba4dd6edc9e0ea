import {
  buildCard,
  buildCards,
  buildPlan,
  loadSignedOutData,
  PLAN_ID,
  TODAY,
} from "@/dev/fixtures/study-records";

import { getDeckIndex, listPlanDecks } from "./deck-index";

test("a changed card updates the counts without listing all cards again", async () => {
  const { cards } = await loadSignedOutData();
  await cards.edit(() => buildCards(3));
  getDeckIndex(cards);
  const listSpy = jest.spyOn(cards, "list");

  await cards.edit(() => [buildCard("word0", { nextDue: "2027-03-05" })]);

  expect(getDeckIndex(cards).get(PLAN_ID)?.countDueCards(TODAY)).toBe(2);
  expect(listSpy).not.toHaveBeenCalled();
});

test("a deleted plan hides its cards", async () => {
  const { cards } = await loadSignedOutData();
  await cards.edit(() => buildCards(3));
  expect(listPlanDecks([buildPlan({ deleted: true })], getDeckIndex(cards))).toEqual([]);
});
