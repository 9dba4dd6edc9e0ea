import { buildStudyDay, TODAY } from "@/dev/fixtures/study-records";

import { listChartDays } from "./study-days";

test("the chart has 14 dates that end today, including those without study", () => {
  const days = listChartDays([buildStudyDay({ date: "2027-02-15", newCount: 9 })], TODAY);

  expect(days).toHaveLength(14);
  expect(days[0]).toEqual({ date: "2027-02-16", newCount: 0, reviewCount: 0 });
});

test("a date sums the records of all plans and devices", () => {
  const studyDays = [
    buildStudyDay({ newCount: 5, reviewCount: 1 }),
    buildStudyDay({ deviceId: "tablet", reviewCount: 2 }),
    buildStudyDay({ planId: "other", newCount: 3 }),
  ];
  expect(listChartDays(studyDays, TODAY).at(-1)).toEqual({
    date: TODAY,
    newCount: 8,
    reviewCount: 3,
  });
});
