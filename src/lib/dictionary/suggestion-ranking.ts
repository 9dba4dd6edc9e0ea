import { respellPhonetically } from "@/src/lib/text/sound-spelling";
import { computeTypoCost } from "@/src/lib/text/typo-cost";

import { groupBy } from "./collections";

export const MAX_SUGGESTIONS = 10;
export const MAX_EDIT_COUNT = 2;

// All in the units of computeTypoCost.
const RANKING_COSTS = {
  distantHomophone: 4.4,
  perUnsharedLetter: 0.9,
  homophoneDiscount: 0.8,
  frequencyDiscount: 0.055,
  inflection: 0.4,
  unattested: 0.3,
};
// A spelling this much costlier than the best one is almost never the intended word.
const MAX_COST_ABOVE_BEST = 3.5;

export interface SpellingEvidence {
  spelling: string;
  /** The frequency of the entry, which for an inflected form is its lemma. */
  frequency: number;
  isInflection: boolean;
  isHomophone: boolean;
}

/** Returns the spellings that the user most probably meant by `typed`, the likeliest first. */
export function rankSpellings(typed: string, evidence: readonly SpellingEvidence[]): string[] {
  const evidenceBySpelling = groupBy(evidence, ({ spelling }) => spelling);
  const ranked = Array.from(evidenceBySpelling, ([spelling, items]) => {
    const isHomophone = items.some((item) => item.isHomophone);
    const errorCost = computeErrorCost(typed, spelling, isHomophone);
    return { spelling, cost: errorCost + Math.min(...items.map(computeRarityCost)) };
  })
    .filter(({ cost }) => cost < Infinity)
    .sort((left, right) => left.cost - right.cost);
  const minCost = ranked[0]?.cost ?? 0;
  return ranked
    .filter(({ cost }) => cost <= minCost + MAX_COST_ABOVE_BEST)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ spelling }) => spelling);
}

function computeErrorCost(typed: string, intended: string, isHomophone: boolean): number {
  const typoCost = computeTypoCost(typed, intended, MAX_EDIT_COUNT);
  if (!isHomophone) {
    return typoCost;
  }
  const unsharedCount = countUnsharedLetters(
    respellPhonetically(typed),
    respellPhonetically(intended),
  );
  const soundCost =
    RANKING_COSTS.distantHomophone + RANKING_COSTS.perUnsharedLetter * unsharedCount;
  return Math.min(typoCost, soundCost) - RANKING_COSTS.homophoneDiscount;
}

function countUnsharedLetters(first: string, second: string): number {
  const onlyInSecond = Array.from(first).reduce((rest, letter) => rest.replace(letter, ""), second);
  const sharedCount = second.length - onlyInSecond.length;
  return first.length - sharedCount + onlyInSecond.length;
}

function computeRarityCost({ frequency, isInflection }: SpellingEvidence): number {
  const frequencyCost =
    frequency === 0 ? RANKING_COSTS.unattested : -RANKING_COSTS.frequencyDiscount * frequency;
  return frequencyCost + (isInflection ? RANKING_COSTS.inflection : 0);
}
