// Sources spell one term in several ways, and packs record few of the alternatives.

import { buildSpelling } from "./normalization";

type RewriteRule = readonly [pattern: RegExp, replacement: string];

// A sentence matches many rules, and each one doubles the count.
const MAX_VARIANT_COUNT = 16;

const GREEK_LETTER_NAMES = Object.entries({
  α: "alpha",
  β: "beta",
  γ: "gamma",
  δ: "delta",
  ε: "epsilon",
  ζ: "zeta",
  η: "eta",
  θ: "theta",
  ι: "iota",
  κ: "kappa",
  λ: "lambda",
  μ: "mu",
  ν: "nu",
  ξ: "xi",
  ο: "omicron",
  π: "pi",
  ρ: "rho",
  σ: "sigma",
  τ: "tau",
  υ: "upsilon",
  φ: "phi",
  χ: "chi",
  ψ: "psi",
  ω: "omega",
});
// A letter that starts a word is a unit prefix, as in μm.
const GREEK_RULES = GREEK_LETTER_NAMES.flatMap(([letter, name]): RewriteRule[] => [
  [new RegExp(`${letter}(?![a-z])`, "g"), name],
  [new RegExp(`\\b${name}\\b`, "g"), letter],
]);

// The lookbehinds exclude unrelated pairs: four and for, timbre and timber, filled and filed.
const BRITISH_RULES: readonly RewriteRule[] = [
  [/(?<=[a-z]{2}[^w ]i|ly)s(?=e[drs]?\b|ers\b|ing\b|ation|able)/g, "z"],
  [/(?<=[a-z]{3})our/g, "or"],
  [/(?<=[a-z]{2}t|ib)re(?=s?\b)/g, "er"],
  [/(?<=[a-z]{3}[ae])ll(?=ed|er|ing)/g, "l"],
  [/logue(?=s?\b)/g, "log"],
  [/(?<=lic|def|off)ence/g, "ense"],
  [/ae(?=m|di|sth)|\boe(?=[ds])/g, "e"],
  [/sulph/g, "sulf"],
  [/aluminium/g, "aluminum"],
];

// Planck constant and Planck's constant; Ohms law and Ohm's law; Bayes's rule and Bayes' rule.
const POSSESSIVE_RULES: readonly RewriteRule[] = [
  [/^([a-z]{3,})'s? /, "$1 "],
  [/^([a-z]{3,}?)s? /, "$1's "],
  [/^([a-z]{2,}s) /, "$1' "],
];

const VARIANT_RULES = [...GREEK_RULES, ...BRITISH_RULES, ...POSSESSIVE_RULES];

/** Returns the other spellings under which a dictionary may list `text`. */
export function listSpellingVariants(text: string): string[] {
  const spellings = [buildSpelling(text)];
  for (const [pattern, replacement] of VARIANT_RULES) {
    const variants = spellings.map((spelling) => spelling.replace(pattern, replacement));
    spellings.push(...variants.filter((variant) => !spellings.includes(variant)));
    if (spellings.length > MAX_VARIANT_COUNT) {
      break;
    }
  }
  return spellings.slice(1);
}
