import { i18n } from "@/src/lib/i18n/i18n";

import { EMPTY_DRAFT, findDraftErrors } from "./draft";

test.each([
  ["9 characters and spaces", ` ${"a".repeat(9)} `, "Write at least 10 characters."],
  ["10 characters", "a".repeat(10), undefined],
  ["1,000 emoji", "🙂".repeat(1_000), undefined],
  ["1,001 characters", "a".repeat(1_001), "Use at most 1,000 characters."],
])("a message of %s is judged by its trimmed code points", (_, text, expectedError) => {
  expect(findDraftErrors({ ...EMPTY_DRAFT, text }, i18n.t)?.text[0]).toBe(expectedError);
});
