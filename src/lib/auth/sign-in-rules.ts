import { z } from "zod";

export const CODE_LENGTH = 6;
export const RESEND_INTERVAL_SECONDS = 60;

/** A Chinese keyboard types "＠" and "。" where an address has "@" and ".". */
export const emailSchema = z
  .string()
  .transform((text) => text.normalize("NFKC").replaceAll("。", ".").trim().toLowerCase())
  .pipe(z.email());

/**
 * Returns the code in typed or pasted `text`, such as "123 456" or the mail's subject. A whole code
 * that is pasted after `previousCode` replaces it.
 */
export function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : "";
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
}
