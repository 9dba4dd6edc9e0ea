import vectors from "@/server/tests/text/vectors.json";

import { buildSearchKey, buildSpelling, normalizeHeadword } from "./normalization";

test.each(vectors.normalization)("$text is normalized as on the server", (vector) => {
  expect(normalizeHeadword(vector.text)).toBe(vector.headwordNorm);
  expect(buildSpelling(vector.text)).toBe(vector.spelling);
  expect(buildSearchKey(vector.text)).toBe(vector.searchKey);
});
