import { listWithdrawnPacks, selectNextDownloads, summarizePacks } from "./pack-summary";

const CIVIL = { id: "civil", checksum: "current", packSizeBytes: 100 };
const PATENTS = { id: "patents", checksum: "current", packSizeBytes: 300 };
const FIELD = [CIVIL, PATENTS];

const CURRENT_PACK = {
  checksum: "current",
  sizeBytes: 100,
  pack: { metadata: { titleZh: "民法", titleEn: "Civil law" } },
};
const OUTDATED_PACK = { ...CURRENT_PACK, checksum: "earlier" };
const DOWNLOADING = { status: "downloading", receivedBytes: 60 };
const PAUSED = { status: "paused", receivedBytes: 60 };
const FAILED = { status: "failed", receivedBytes: 0, failure: "diskFull" };

function buildState(installed, downloads = {}) {
  return {
    installed: new Map(Object.entries(installed)),
    downloads: new Map(Object.entries(downloads)),
  };
}

test.each([
  ["missing", "nothing is installed", {}, {}],
  ["missing", "only some packs are installed", { civil: CURRENT_PACK }, {}],
  ["installed", "all packs are current", { civil: CURRENT_PACK, patents: CURRENT_PACK }, {}],
  ["outdated", "a checksum differs", { civil: CURRENT_PACK, patents: OUTDATED_PACK }, {}],
  ["paused", "an update is paused", { civil: OUTDATED_PACK }, { civil: PAUSED }],
  ["failed", "one pack failed and another is paused", {}, { civil: FAILED, patents: PAUSED }],
  ["downloading", "any pack is still downloading", {}, { civil: FAILED, patents: DOWNLOADING }],
])("a field is %s when %s", (expected, _condition, installed, downloads) => {
  expect(summarizePacks(FIELD, buildState(installed, downloads)).status).toBe(expected);
});

test("progress includes the packs that have finished", () => {
  const state = buildState({ civil: CURRENT_PACK }, { patents: DOWNLOADING });

  expect(summarizePacks(FIELD, state)).toMatchObject({ savedBytes: 160, requestedBytes: 400 });
});

test("progress excludes the packs that were not requested", () => {
  const state = buildState({}, { civil: DOWNLOADING });

  expect(summarizePacks(FIELD, state)).toMatchObject({ savedBytes: 60, requestedBytes: 100 });
});

test.each([
  ["downloading takes only the missing packs", { patents: CURRENT_PACK }, {}],
  ["updating takes only the outdated packs", { civil: OUTDATED_PACK }, {}],
  ["resuming takes only the started packs", {}, { civil: PAUSED }],
])("%s", (_name, installed, downloads) => {
  expect(selectNextDownloads(FIELD, buildState(installed, downloads))).toEqual([CIVIL]);
});

test("a withdrawn pack is described by its own metadata", () => {
  expect(
    listWithdrawnPacks([PATENTS], buildState({ civil: CURRENT_PACK, patents: CURRENT_PACK })),
  ).toEqual([{ id: "civil", titleZh: "民法", titleEn: "Civil law", sizeBytes: 100 }]);
});

test("the partial download of a withdrawn pack is listed under its id", () => {
  expect(listWithdrawnPacks([], buildState({}, { civil: PAUSED }))).toEqual([
    { id: "civil", titleZh: "civil", titleEn: "civil", sizeBytes: 60 },
  ]);
});
