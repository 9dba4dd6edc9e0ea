import { buildEntry } from "@/dev/fixtures/build-entry";

import { mergeEntries } from "./merged-entry";

test("another case of the headword is a link, not a sense", () => {
  const abbreviation = buildEntry({ headword: "AM" });
  const verb = buildEntry({ headword: "am" });

  expect(mergeEntries("am", [abbreviation, verb])).toMatchObject({
    entries: [verb],
    relatedHeadwords: ["AM"],
  });
});

test("a hyphenated copy of the headword is not linked", () => {
  const matches = [buildEntry({ headword: "attack" }), buildEntry({ headword: "at-tack" })];

  expect(mergeEntries("attack", matches)?.relatedHeadwords).toEqual([]);
});

test("an alias without an entry of its own opens the first match", () => {
  const matches = [buildEntry({ headword: "Niels Bohr" })];

  expect(mergeEntries("Bohr", matches)?.headword).toBe("Niels Bohr");
});

test("phonetics come from the first dictionary that has them", () => {
  const matches = [buildEntry({ fieldId: "it" }), buildEntry({ ipaUk: "sel" })];

  expect(mergeEntries("cell", matches)?.ipaUk).toBe("sel");
});

test("an inflection that several dictionaries record is listed once", () => {
  const inflections = [{ kind: "plural", form: "cells" } as const];
  const matches = [buildEntry({ fieldId: "it", inflections }), buildEntry({ inflections })];

  expect(mergeEntries("cell", matches)?.inflections).toEqual(inflections);
});

test("a headword is no suspected misspelling if one dictionary accepts it", () => {
  const matches = [buildEntry({ isSuspectedMisspelling: true }), buildEntry({ fieldId: "it" })];

  expect(mergeEntries("cell", matches)?.isSuspectedMisspelling).toBe(false);
});
