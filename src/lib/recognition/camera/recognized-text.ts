import { clamp, type Point } from "../geometry";
import type { RecognizedWord } from "../requests";

export interface Sentence {
  text: string;
  /** The offset of `text` in the whole passage. */
  start: number;
}

const ABBREVIATION = String.raw`\b(?:[A-Z]|e\.g|i\.e|al|cf|vs|Dr|Mrs?|Ms|Prof|Figs?|Eqs?|No)`;
const ENGLISH_ENDING = String.raw`(?:(?<!${ABBREVIATION})\.|[!?])["”’)]* +(?=["“‘(]?[A-Z])`;
const SENTENCE_ENDINGS = new RegExp(String.raw`${ENGLISH_ENDING}|[。！？\n]\s*|$`, "g");

/** Splits a passage, so that a lookup, and a favourite made from it, gets one sentence only. */
export function splitSentences(passage: string): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;
  for (const ending of passage.matchAll(SENTENCE_ENDINGS)) {
    const end = ending.index + ending[0].length;
    sentences.push({ text: passage.slice(start, end).trimEnd(), start });
    start = end;
  }
  return sentences.filter(({ text }) => text !== "");
}

/** Returns the word whose box is nearest to `point`, or null if none is within `maxDistance`. */
export function findNearestWord(
  words: RecognizedWord[],
  point: Point,
  maxDistance: number,
): RecognizedWord | null {
  let nearestWord: RecognizedWord | null = null;
  let nearestDistance = maxDistance;
  for (const word of words) {
    const { x, y, width, height } = word.box;
    const distance = Math.hypot(
      point.x - clamp(point.x, x, x + width),
      point.y - clamp(point.y, y, y + height),
    );
    if (distance < nearestDistance) {
      nearestWord = word;
      nearestDistance = distance;
    }
  }
  return nearestWord;
}
