import { buildFavourite } from "@/dev/fixtures/build-favourite";

import { sortFavourites } from "./sort-favourites";

const FAVOURITES = [
  buildFavourite("TCP/IP", { createdAt: "2027-03-01T10:00:00Z" }),
  buildFavourite("port", { createdAt: "2027-03-01T10:00:00.500Z" }),
  buildFavourite("ångström", { createdAt: "2027-02-01T10:00:00Z" }),
  buildFavourite("bit", { createdAt: "2027-03-01T10:00:00Z" }),
];

test.each([
  ["date", ["port", "bit", "TCP/IP", "ångström"]],
  ["alphabet", ["ångström", "bit", "port", "TCP/IP"]],
] as const)("sorting by %s gives %j", (order, expectedHeadwords) => {
  expect(sortFavourites(FAVOURITES, order).map(({ headword }) => headword)).toEqual(
    expectedHeadwords,
  );
});
