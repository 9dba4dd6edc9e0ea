const CJK_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
// The blocks that the pack writer indexes.
const HAN_CHARACTERS = /[\u3400-\u4dbf\u4e00-\u9fff\u{20000}-\u{323af}]/gu;

export function containsCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

export function listHanCharacters(text: string): string[] {
  return text.match(HAN_CHARACTERS) ?? [];
}
