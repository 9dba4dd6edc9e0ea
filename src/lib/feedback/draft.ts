import type { TFunction } from "i18next";
import { z } from "zod";

import type { StoredValue } from "@/src/lib/storage/stored-value";
import { countCodePoints } from "@/src/lib/text/code-points";

export const CATEGORIES = ["bug", "content", "idea"] as const;
export const MAX_TEXT_LENGTH = 1_000;
const MIN_TEXT_LENGTH = 10;
const MAX_HEADWORD_LENGTH = 200;

const draftSchema = z.object({
  category: z.enum(CATEGORIES),
  headword: z.string(),
  text: z.string(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftErrors = Partial<Record<"headword" | "text", string[]>>;

export const EMPTY_DRAFT: Draft = { category: "bug", headword: "", text: "" };

export function defineStoredDraft(namespace: string): StoredValue<Draft> {
  return { key: `${namespace}/feedback-draft`, schema: draftSchema, initialValue: EMPTY_DRAFT };
}

/** Only a content report names an entry. */
export function getReportedHeadword({ category, headword }: Draft): string {
  return category === "content" ? headword.trim() : "";
}

/** Returns the messages for each invalid field, or null when `draft` can be sent. */
export function findDraftErrors(draft: Draft, t: TFunction): DraftErrors | null {
  const limitLength = (max: number) => z.number().max(max, t("feedback.tooLong", { max }));
  const { error } = z
    .object({
      headword: limitLength(MAX_HEADWORD_LENGTH),
      text: limitLength(MAX_TEXT_LENGTH).min(
        MIN_TEXT_LENGTH,
        t("feedback.tooShort", { min: MIN_TEXT_LENGTH }),
      ),
    })
    .safeParse({
      headword: countCodePoints(getReportedHeadword(draft)),
      text: countCodePoints(draft.text.trim()),
    });
  return error ? z.flattenError(error).fieldErrors : null;
}
