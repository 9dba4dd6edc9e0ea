/** Tells whether at most `maxEditCount` single-character edits or transpositions separate two texts. */
export function isWithinEditCount(first: string, second: string, maxEditCount: number): boolean {
  return areSuffixesSimilar(first, 0, second, 0, maxEditCount);
}

function areSuffixesSimilar(
  first: string,
  firstStart: number,
  second: string,
  secondStart: number,
  editBudget: number,
): boolean {
  if (Math.abs(first.length - firstStart - (second.length - secondStart)) > editBudget) {
    return false;
  }
  let i = firstStart;
  let j = secondStart;
  while (i < first.length && first[i] === second[j]) {
    i++;
    j++;
  }
  if (i === first.length || j === second.length) {
    return true;
  }
  return (
    editBudget > 0 &&
    (areSuffixesSimilar(first, i + 1, second, j + 1, editBudget - 1) ||
      areSuffixesSimilar(first, i + 1, second, j, editBudget - 1) ||
      areSuffixesSimilar(first, i, second, j + 1, editBudget - 1) ||
      (first[i] === second[j + 1] &&
        first[i + 1] === second[j] &&
        areSuffixesSimilar(first, i + 2, second, j + 2, editBudget - 1)))
  );
}
