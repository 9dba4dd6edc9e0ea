import { listSpellingVariants } from "./spelling-variants";

test.each([
  ["β-sheet", "beta sheet"],
  ["sigma algebra", "σ algebra"],
  ["optimiser", "optimizer"],
  ["analysed", "analyzed"],
  ["colour normalisation", "color normalization"],
  ["data centres", "data centers"],
  ["signalling", "signaling"],
  ["haemoglobin", "hemoglobin"],
  ["Moore law", "moore's law"],
  ["Planck’s constant", "planck constant"],
  ["Bayes's theorem", "bayes' theorem"],
])("%s may be listed as %s", (text, expected) => {
  expect(listSpellingVariants(text)).toContain(expected);
});

test.each(["four", "timbre", "filled", "noise", "pairwise", "μm"])("%s has no variant", (word) => {
  expect(listSpellingVariants(word)).toEqual([]);
});
