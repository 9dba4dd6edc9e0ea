// The cost of a typing error grows as its probability falls. An omission or a transposition has
// one possible outcome at each position, whereas a wrong or extra letter has about 25.
const EDIT_COSTS = {
  omittedDouble: 1.2,
  omittedVowel: 1.8,
  omission: 2,
  transposition: 1.8,
  doubling: 2,
  likelyInsertion: 3,
  insertion: 3.5,
  likelySubstitution: 2.8,
  adjacentKeySubstitution: 3.4,
  substitution: 4.2,
  firstLetterSurcharge: 1,
};

const VOWELS = "aeiouy";
const SIMILAR_SOUNDS = [VOWELS, "ckq", "csz", "ct", "dt", "mn", "bp", "fv", "gj", "sx"];
const KEYBOARD_ROWS = "qwertyuiop\nasdfghjkl\nzxcvbnm\n";

const SIMILAR_SOUND_PAIRS = new Set(
  SIMILAR_SOUNDS.flatMap((group) =>
    Array.from(group).flatMap((first) => Array.from(group, (second) => first + second)),
  ),
);
const ADJACENT_KEY_PAIRS = new Set(
  Array.from(KEYBOARD_ROWS, (key, index) => key + KEYBOARD_ROWS.charAt(index + 1)),
);

/**
 * Returns the least cost of the omissions, insertions, substitutions and transpositions that turn
 * `intended` into `typed`, or Infinity if that takes more than `maxEditCount` of them.
 */
export function computeTypoCost(typed: string, intended: string, maxEditCount: number): number {
  function computeSuffixCost(
    typedStart: number,
    intendedStart: number,
    editBudget: number,
  ): number {
    if (Math.abs(typed.length - typedStart - (intended.length - intendedStart)) > editBudget) {
      return Infinity;
    }
    let i = typedStart;
    let j = intendedStart;
    while (i < typed.length && typed[i] === intended[j]) {
      i++;
      j++;
    }
    if (i === typed.length && j === intended.length) {
      return 0;
    }
    if (editBudget === 0 || i > typed.length || j > intended.length) {
      return Infinity;
    }

    const remainingBudget = editBudget - 1;
    const isTransposed = typed[i] === intended[j + 1] && typed[i + 1] === intended[j];
    const cost = Math.min(
      getOmissionCost(intended, j) + computeSuffixCost(i, j + 1, remainingBudget),
      getInsertionCost(typed, i) + computeSuffixCost(i + 1, j, remainingBudget),
      getSubstitutionCost(typed.charAt(i), intended.charAt(j)) +
        computeSuffixCost(i + 1, j + 1, remainingBudget),
      isTransposed
        ? EDIT_COSTS.transposition + computeSuffixCost(i + 2, j + 2, remainingBudget)
        : Infinity,
    );
    return i === 0 && j === 0 ? cost + EDIT_COSTS.firstLetterSurcharge : cost;
  }

  return computeSuffixCost(0, 0, maxEditCount);
}

function getOmissionCost(intended: string, index: number): number {
  const letter = intended.charAt(index);
  if (letter === intended.charAt(index - 1)) {
    return EDIT_COSTS.omittedDouble;
  }
  return VOWELS.includes(letter) ? EDIT_COSTS.omittedVowel : EDIT_COSTS.omission;
}

function getInsertionCost(typed: string, index: number): number {
  const letter = typed.charAt(index);
  const previousLetter = typed.charAt(index - 1);
  if (letter === previousLetter) {
    return EDIT_COSTS.doubling;
  }
  const isLikely =
    VOWELS.includes(letter) ||
    areKeysAdjacent(letter, previousLetter) ||
    areKeysAdjacent(letter, typed.charAt(index + 1));
  return isLikely ? EDIT_COSTS.likelyInsertion : EDIT_COSTS.insertion;
}

function getSubstitutionCost(typedLetter: string, intendedLetter: string): number {
  if (SIMILAR_SOUND_PAIRS.has(typedLetter + intendedLetter)) {
    return EDIT_COSTS.likelySubstitution;
  }
  return areKeysAdjacent(typedLetter, intendedLetter)
    ? EDIT_COSTS.adjacentKeySubstitution
    : EDIT_COSTS.substitution;
}

function areKeysAdjacent(first: string, second: string): boolean {
  return ADJACENT_KEY_PAIRS.has(first + second) || ADJACENT_KEY_PAIRS.has(second + first);
}
