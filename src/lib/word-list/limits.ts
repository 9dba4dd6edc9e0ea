export const MAX_MEGABYTES = 2;
export const MAX_SIZE_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

type RejectionReason = "tooLarge" | "tooManyRows" | "notUtf8" | "noWords";

/** A word list that cannot be imported until the user changes it. */
export class WordListError extends Error {
  constructor(readonly reason: RejectionReason) {
    super(`Word list rejected: ${reason}`);
  }
}
