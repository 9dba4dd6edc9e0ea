const SEPARATOR = ":";

/** Returns the id of an entry. It is stable across pack versions and equals the server's. */
export function buildEntryId(dictionaryId: string, headword: string): string {
  return `${dictionaryId}${SEPARATOR}${headword}`;
}

/** Returns null for a malformed `entryId`. A headword may itself contain the separator. */
export function parseEntryId(entryId: string): { dictionaryId: string; headword: string } | null {
  const separatorIndex = entryId.indexOf(SEPARATOR);
  const headword = entryId.slice(separatorIndex + 1);
  if (separatorIndex < 1 || headword === "") {
    return null;
  }
  return { dictionaryId: entryId.slice(0, separatorIndex), headword };
}
