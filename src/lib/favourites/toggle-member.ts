/** Returns a copy of `set` without `member` if it has it, and with it otherwise. */
export function toggleMember(set: ReadonlySet<string>, member: string): Set<string> {
  const copy = new Set(set);
  if (!copy.delete(member)) copy.add(member);
  return copy;
}
