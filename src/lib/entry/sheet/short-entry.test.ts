import { buildEntry } from "@/dev/fixtures/build-entry";
import type { Entry } from "@/src/lib/dictionary/entry-types";

import { buildShortEntry } from "./short-entry";

const ENTRIES = [
  buildEntry({ fieldId: "it", dictionaryId: "networks" }, ["信元", "单元", "电芯"]),
  buildEntry({ fieldId: "it", dictionaryId: "mobile" }, ["小区"]),
  buildEntry({ fieldId: "ships" }, ["箱格"]),
  buildEntry({ fieldId: "biochemistry" }, ["细胞"]),
  buildEntry({ fieldId: "law" }, ["监室"]),
  buildEntry({ fieldId: "general" }, ["小房间"]),
];

function listGlosses(entries: Entry[], subject = {}) {
  return buildShortEntry(entries, subject).senses.map(({ sense }) => sense.glossZh);
}

test("one field does not crowd out general English or the other fields", () => {
  expect(listGlosses(ENTRIES)).toEqual(["信元", "单元", "箱格", "细胞", "小房间"]);
});

test("the senses that do not fit are counted", () => {
  expect(buildShortEntry(ENTRIES, {}).omittedSenseCount).toBe(3);
});

test.each([
  [{ fieldId: "law" }, "监室"],
  [{ dictionaryId: "mobile" }, "小区"],
  [{ dictionaryId: "genetics", fieldId: "biochemistry" }, "细胞"],
  [{ fieldId: "aerospace" }, "小房间"],
])("the subject %j leads with %s", (subject, expected) => {
  expect(listGlosses(ENTRIES, subject)[0]).toBe(expected);
});

test("a gloss that two dictionaries share is shown once", () => {
  const entries = [buildEntry({ fieldId: "it" }, ["路由器"]), buildEntry({}, ["路由器"])];

  expect(listGlosses(entries)).toEqual(["路由器"]);
});

test("the word's meaning in its sentence leads its dictionary's senses", () => {
  expect(listGlosses(ENTRIES, { dictionaryId: "networks", meaningZh: "电芯" })[0]).toBe("电芯");
});
