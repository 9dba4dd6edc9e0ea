import { addSuffix } from "./suffixes";

test.each([
  ["checkbox", "s", "checkboxes"],
  ["advisory", "s", "advisories"],
  ["requeue", "ed", "requeued"],
  ["minify", "ed", "minified"],
  ["template", "ing", "templating"],
])("%s with the suffix %s is %s", (lemma, suffix, expected) => {
  expect(addSuffix(lemma, suffix)).toBe(expected);
});
