import { buildFavourite } from "@/dev/fixtures/build-favourite";
import { openFixturePacks } from "@/dev/fixtures/fixture-packs";
import type { Pack } from "@/src/lib/dictionary/pack";
import { parseWordList } from "@/src/lib/word-list/parse-word-list";

import { buildFavouritesCsv } from "./favourites-csv";

let packs: Pack[];

beforeAll(async () => {
  packs = await openFixturePacks();
});

test("the export starts with the UTF-8 byte order mark", async () => {
  const bytes = Buffer.from(await buildFavouritesCsv(packs, [buildFavourite("bandwidth")]));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("a row has the word, its meaning, its phonetics and the sentence", async () => {
  const csv = await buildFavouritesCsv(packs, [
    buildFavourite("bandwidth", { sentence: "More, please." }),
  ]);
  expect(csv.split("\r\n")[1]).toBe('bandwidth,n. 带宽,/ˈbændwɪdθ/,/ˈbændwɪdθ/,"More, please."');
});

test("the meaning is that of the saved entry", async () => {
  const favourite = buildFavourite("buffer", { entryId: "biochemistry:buffer" });
  expect(await buildFavouritesCsv(packs, [favourite])).toContain("buffer,n. 缓冲液,");
});

test("a favourite whose pack is missing is exported without a meaning", async () => {
  expect(await buildFavouritesCsv([], [buildFavourite("router")])).toContain("router,,,,");
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1\n+1"])(
  "the cell %j starts no formula",
  async (sentence) => {
    const csv = await buildFavouritesCsv([], [buildFavourite("router", { sentence })]);
    expect(csv).toContain(`,"'${sentence}"`);
  },
);

test("the export imports again", async () => {
  const headwords = ["router", "1,3-butadiene", "-ase", "TCP/IP", "Bohr, Niels", "word"];
  const favourites = headwords.map((headword) =>
    buildFavourite(headword, { sentence: 'One; "two",\nthree' }),
  );
  expect(parseWordList(await buildFavouritesCsv(packs, favourites))).toEqual(headwords);
});
