const BYTES_PER_MEGABYTE = 1_000_000;
const NO_BREAK_SPACE = "\u00a0";

/** Formats to one decimal, rounded up so that a small pack never reads "0 MB". */
export function formatSize(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10}${NO_BREAK_SPACE}MB`;
}
