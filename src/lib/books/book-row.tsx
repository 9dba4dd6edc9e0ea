import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/src/lib/components/list-row";
import { useLocalize } from "@/src/lib/i18n/language";

import type { BookSummary } from "./book";
import { BookTile } from "./book-tile";

interface BookRowProps {
  book: BookSummary;
  hasPlan?: boolean;
  onPress?: () => void;
}

export function BookRow({ book, hasPlan = false, onPress }: BookRowProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const size = t("books.wordCount", { count: book.wordCount });
  return (
    <ListRow
      leading={<BookTile book={book} />}
      title={localize(book.titleZh, book.titleEn)}
      subtitle={hasPlan ? `${size} · ${t("books.inPlan")}` : size}
      onPress={onPress}
    />
  );
}
