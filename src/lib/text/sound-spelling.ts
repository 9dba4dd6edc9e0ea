// Applied in order. Unlike the phonetic key, these keep the vowels and voiced consonants apart.
const RESPELLING_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/^[gkmp](?=n)|^p(?=[st])|^w(?=r)|(?<=[rw])h/g, ""],
  [/ph/g, "f"],
  [/z|c(?=[eiy])/g, "s"],
  [/ch?|q/g, "k"],
  [/d?g(?=[eiy])/g, "j"],
  [/y/g, "i"],
  [/e[uw]|oo/g, "u"],
  [/(.)(?=\1)|e$/g, ""],
];

/** Returns `word` as someone would write it from its sound: "fisiks" for "physics". */
export function respellPhonetically(word: string): string {
  return RESPELLING_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}
