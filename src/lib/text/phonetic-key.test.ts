import vectors from "@/server/tests/text/vectors.json";

import { buildPhoneticKey } from "./phonetic-key";

test.each(vectors.phoneticKeys)("$searchKey has the server's phonetic key", (vector) => {
  expect(buildPhoneticKey(vector.searchKey)).toBe(vector.phoneticKey);
});
