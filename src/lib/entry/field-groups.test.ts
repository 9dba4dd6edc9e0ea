import { buildEntry } from "@/dev/fixtures/build-entry";

import { summarizeField } from "./field-groups";

function summarizeGlosses(glosses: string[]) {
  return summarizeField({ fieldId: "it", entries: [buildEntry({ fieldId: "it" }, glosses)] });
}

test("a field's summary omits notes and repeated terms", () => {
  expect(summarizeGlosses(["小区（蜂窝网络）；蜂窝", "信元；小区"])).toBe("小区；蜂窝；信元");
});

test("a field with many senses keeps the first term of each", () => {
  const glosses = ["信元", "单元；记忆单元", "电池；电芯", "小区；蜂窝"];

  expect(summarizeGlosses(glosses)).toBe("信元；单元；电池；小区");
});
