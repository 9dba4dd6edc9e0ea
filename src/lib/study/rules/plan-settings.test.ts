import { computeFinishDate, parseNewPerDay } from "./plan-settings";

test.each([
  ["5", 5],
  ["200", 200],
  [" 20 ", 20],
  ["３０", 30],
])("%p is accepted as %i new words a day", (text, expectedCount) => {
  expect(parseNewPerDay(text)).toBe(expectedCount);
});

test.each(["", "4", "201", "-5", "7.5", "1e2", "0x10", "ten"])("%p is refused", (text) => {
  expect(parseNewPerDay(text)).toBeNull();
});

test.each([
  [100, "2027-03-06"],
  [101, "2027-03-07"],
  [1, "2027-03-02"],
])("%i words at 20 a day from March 1 finish on %s", (wordCount, expectedDate) => {
  expect(computeFinishDate({ startDate: "2027-03-01", newPerDay: 20 }, wordCount)).toBe(
    expectedDate,
  );
});
