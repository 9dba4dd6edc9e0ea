import { buildEntryId, parseEntryId } from "./entry-id";

test.each(["AM", "TCP/IP", "std::vector"])("the id of %s parses back to its parts", (headword) => {
  const entryId = buildEntryId("computing", headword);

  expect(parseEntryId(entryId)).toEqual({ dictionaryId: "computing", headword });
});

test.each(["", "router", ":router", "networks:"])("%j is no entry id", (entryId) => {
  expect(parseEntryId(entryId)).toBeNull();
});
