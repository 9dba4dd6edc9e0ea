import { z } from "zod";

export const CODE_LENGTH = 6;
export const RESEND_INTERVAL_SECONDS = 60;

/** A Chinese keyboard types "＠" and "。" where an address has "@" and ".". */
export const emailSchema = z
  .string()
  .transform((text) => text.normalize("NFKC").replaceAll("。", ".").trim().toLowerCase())
  .pipe(z.email());

/** Returns the digits of typed or pasted `text`, such as "123 456" or the mail's subject. */
export function extractCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH);
}
