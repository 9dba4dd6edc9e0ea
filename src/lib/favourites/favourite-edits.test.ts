import { MemoryStorage } from "@/dev/fakes/memory-storage";
import { buildWord, buildWords, loadSignedOutData } from "@/dev/fixtures/study-records";
import type { UserData } from "@/src/lib/user-data/user-data";

import {
  addFavourites,
  buildFavouriteId,
  deleteFavourites,
  restoreFavourites,
} from "./favourite-edits";

const SENTENCE = "Each cell carries data.";

let userData: UserData;

beforeEach(async () => {
  userData = await loadSignedOutData();
  await addFavourites(userData, [buildWord("cell")], SENTENCE);
});

test("the id of a headword never changes", () => {
  expect(buildFavouriteId("router")).toBe("f0346e3d-d537-570a-8569-5cbb3f8a157a");
});

test("headwords that differ in case are separate favourites", async () => {
  expect(await addFavourites(userData, [buildWord("AM"), buildWord("am")])).toBe(2);
});

test("adding a headword again keeps its entry and its sentence", async () => {
  await addFavourites(userData, [{ headword: "cell", entryId: "biochemistry:cell" }]);
  expect(userData.favourites.list()).toMatchObject([
    { entryId: "networks:cell", sentence: SENTENCE },
  ]);
});

test("a tombstone has no sentence", async () => {
  await deleteFavourites(userData, userData.favourites.list());
  expect(userData.favourites.list()).toMatchObject([{ deleted: true, sentence: null }]);
});

test("a deleted headword can be added again", async () => {
  await deleteFavourites(userData, userData.favourites.list());
  await addFavourites(userData, [buildWord("cell")]);
  expect(userData.favourites.list()).toMatchObject([{ deleted: false }]);
});

test("a restored favourite has its sentence and outranks its tombstone", async () => {
  const previousVersions = userData.favourites.list();
  await deleteFavourites(userData, previousVersions);
  const [tombstone] = userData.favourites.list();
  await restoreFavourites(userData, previousVersions);

  const [restored] = userData.favourites.list();
  expect(restored).toMatchObject({ deleted: false, sentence: SENTENCE });
  expect(restored.updatedAt).toBeGreaterThan(tombstone.updatedAt);
});

test("1,001 favourites remain after a restart", async () => {
  const storage = new MemoryStorage();
  await addFavourites(await loadSignedOutData(storage), buildWords(1001));
  expect((await loadSignedOutData(storage)).favourites.list()).toHaveLength(1001);
});
