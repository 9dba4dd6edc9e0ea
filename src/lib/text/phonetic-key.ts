// Equivalent to the server's gewu.text.phonetic_key; shared test vectors keep the two equal.

// Applied in order. Upper case marks a finished sound: X is "sh", 0 is "th", A a leading vowel.
const PHONETIC_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/[^a-z]/g, ""],
  [/^[gkmp](?=n)|^p(?=[st])|^w(?=r)/g, ""],
  [/mb$|mn$/g, "M"],
  [/ph/g, "F"],
  [/ch(?=[lnr])/g, "K"],
  [/t?ch|sh|(?:ss|[cst])i(?=[ao])/g, "X"],
  [/th/g, "0"],
  [/^x|z|c(?=[eiy])/g, "S"],
  [/x/g, "KS"],
  [/d?g(?=[eiy])/g, "J"],
  [/\Bgh(?![aeiou])|g(?=n$)/g, ""],
  [/[cgq]/g, "K"],
  [/d/g, "T"],
  [/v/g, "F"],
  [/^wh?/g, "W"],
  [/^[aeiouy]/g, "A"],
  [/^h/g, "H"],
  [/[aeiouyhw]/g, ""],
];
const REPEATED_SOUND = /(.)(?=\1)/g;

/** Returns a Metaphone-style key that similar-sounding words share. */
export function buildPhoneticKey(searchKey: string): string {
  let sounds = searchKey;
  for (const [pattern, replacement] of PHONETIC_RULES) {
    sounds = sounds.replace(pattern, replacement);
  }
  return sounds.toUpperCase().replace(REPEATED_SOUND, "");
}
