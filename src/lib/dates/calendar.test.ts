/** @jest-environment ./dev/testing/time-zone-environment.js */
import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  toDateString,
  toLocalDateTime,
  toTimeString,
} from "./calendar";

test.each([
  ["Asia/Shanghai", "2027-03-01T22:00:00Z", "2027-03-02"],
  ["Europe/Berlin", "2027-03-01T22:00:00Z", "2027-03-01"],
  ["America/Los_Angeles", "2027-03-02T06:00:00Z", "2027-03-01"],
])("in %s the instant %s is on %s", (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);
  expect(toDateString(new Date(instant))).toBe(expectedDate);
});

describe.each([
  { name: "a 25-hour day", timeZone: "Europe/Berlin", start: "2027-10-31", end: "2027-11-01" },
  { name: "a 23-hour day", timeZone: "Europe/Berlin", start: "2027-03-28", end: "2027-03-29" },
  {
    name: "a skipped midnight",
    timeZone: "America/Havana",
    start: "2027-03-13",
    end: "2027-03-14",
  },
  { name: "a leap day", timeZone: "Asia/Shanghai", start: "2028-02-28", end: "2028-02-29" },
  { name: "the year's end", timeZone: "America/Denver", start: "2027-12-31", end: "2028-01-01" },
])("across $name", ({ timeZone, start, end }) => {
  beforeEach(() => setTimeZone(timeZone));

  test("adding a day gives the next date", () => {
    expect(addCalendarDays(start, 1)).toBe(end);
  });

  test("consecutive dates are one day apart", () => {
    expect(countDaysBetween(start, end)).toBe(1);
  });
});

test.each([
  ["2027-10-30", "2027-10-30T19:00:00.000Z"],
  ["2027-10-31", "2027-10-31T20:00:00.000Z"],
])("21:00 on %s in Berlin follows that day's UTC offset", (date, expectedInstant) => {
  setTimeZone("Europe/Berlin");
  expect(toLocalDateTime(date, "21:00").toISOString()).toBe(expectedInstant);
});

test("a time has two digits for the hour and the minute", () => {
  expect(toTimeString(new Date(2027, 2, 1, 8, 5))).toBe("08:05");
});

test.each([
  ["2027-03-06", "en", "Mar 6"],
  ["2027-03-06", "zh", "3月6日"],
  ["2028-01-02", "en", "Jan 2, 2028"],
])("during 2027, %s is formatted in %s as %s", (date, language, expectedText) => {
  setTimeZone("America/Los_Angeles");
  expect(formatDate(date, "2027-03-01", language)).toBe(expectedText);
});
