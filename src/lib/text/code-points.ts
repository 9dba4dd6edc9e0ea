/** Counts characters as the server does: an astral character such as 𬭊 is one, not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
