export interface SharedText {
  /** Returns the text that another app shared, or "" if there is none, and clears it. */
  consumeText(): string;
}
