import type { ReactElement } from "react";

import { GENERAL_FIELD_ID } from "@/src/lib/catalogue/catalogue";
import { FieldTile } from "@/src/lib/components/field-tile";
import type { IconName } from "@/src/lib/components/icon";

import type { BookSummary } from "./book";

/** By subject, or by field for a book without a subject. Other books have their field's icon. */
const BOOK_ICONS: Record<string, IconName> = {
  ai: "brain",
  buildings: "office-building-cog-outline",
  cloud: "cloud-outline",
  communications: "access-point",
  multimedia: "play-box-outline",
  robotics: "robot-industrial-outline",
  security: "shield-lock-outline",
  [GENERAL_FIELD_ID]: "school-outline",
};

export function getBookFieldId(book: BookSummary | undefined): string {
  return book?.fieldId ?? GENERAL_FIELD_ID;
}

/** The cover of a book. "My words" has no `book`. */
export function BookTile({ book }: { book?: BookSummary }): ReactElement {
  const fieldId = getBookFieldId(book);
  const icon = book ? BOOK_ICONS[book.subjectId ?? fieldId] : "notebook-outline";
  return <FieldTile fieldId={fieldId} icon={icon} />;
}
