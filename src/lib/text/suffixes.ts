/** Inflects `lemma` with "s", "ed" or "ing", without doubling its last consonant. */
export function addSuffix(lemma: string, suffix: string): string {
  if (suffix === "ing") {
    return `${lemma.replace(/(?<!e)e$/, "")}ing`;
  }
  const stem = lemma.replace(/(?<![aeou])y$/, "ie");
  return suffix === "s"
    ? `${stem.replace(/([sxz]|[cs]h)$/, "$1e")}s`
    : `${stem.replace(/e$/, "")}ed`;
}
