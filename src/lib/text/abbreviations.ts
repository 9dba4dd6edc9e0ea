export function isAbbreviation(text: string): boolean {
  return /^[A-Z]{2,}$/.test(text);
}

export function isPluralOfAbbreviation(text: string): boolean {
  return text.endsWith("s") && isAbbreviation(text.slice(0, -1));
}
