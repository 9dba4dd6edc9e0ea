import { Fragment, memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/src/lib/api/describe-error";
import { useCachedRequest } from "@/src/lib/api/use-cached-request";
import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Banner } from "@/src/lib/components/banner";
import { ListCard } from "@/src/lib/components/card";
import { LoadingState } from "@/src/lib/components/loading-state";
import { FieldHeading } from "@/src/lib/components/section-heading";
import { groupBy } from "@/src/lib/dictionary/collections";
import { sortByFieldOrder } from "@/src/lib/dictionary/field-order";
import { useFieldOrder } from "@/src/lib/user-data/use-preferences";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

import { bookListRequest } from "./book";
import { BookRow } from "./book-row";
import { getBookFieldId } from "./book-tile";

interface BookCatalogueProps {
  onSelect: (bookId: string) => void;
}

/** The published books by field. It is memoized because its screen renders after every grade. */
export const BookCatalogue = memo(function BookCatalogue({
  onSelect,
}: BookCatalogueProps): ReactElement {
  const { t } = useTranslation();
  const { getFieldName } = useCatalogueNames();
  const fieldOrder = useFieldOrder();
  const plans = useRecords(useUserData().plans).filter(({ deleted }) => !deleted);
  const { value: books, error, refresh } = useCachedRequest(bookListRequest);

  if (!books && !error) return <LoadingState rowCount={6} />;
  if (!books?.length) {
    return (
      <Banner
        icon="bookshelf"
        message={t(error ? "books.loadFailed" : "books.empty")}
        detail={error ? describeError(error) : t("books.emptyHint")}
        action={{ label: t("common.retry"), onPress: refresh }}
      />
    );
  }

  const booksByField = groupBy(sortByFieldOrder(books, fieldOrder, getBookFieldId), getBookFieldId);
  return (
    <>
      {Array.from(booksByField, ([fieldId, fieldBooks]) => (
        <Fragment key={fieldId}>
          <FieldHeading
            fieldId={fieldId}
            title={getFieldName(fieldId)}
            detail={t("books.bookCount", { count: fieldBooks.length })}
          />
          <ListCard>
            {fieldBooks.map((book) => (
              <BookRow
                key={book.id}
                book={book}
                hasPlan={plans.some(({ bookId }) => bookId === book.id)}
                onPress={() => onSelect(book.id)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
});
