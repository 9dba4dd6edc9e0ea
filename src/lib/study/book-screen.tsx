import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BookRow } from "@/src/lib/books/book-row";
import { useBook } from "@/src/lib/books/use-books";
import { WordList } from "@/src/lib/books/word-list";
import { Button } from "@/src/lib/components/button";
import { ListCard } from "@/src/lib/components/card";
import { Screen } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { TopBar } from "@/src/lib/components/top-bar";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";
import { spacing } from "@/src/lib/theme/metrics";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

import { openPlanSetup } from "./navigation";
import { PlanScreen } from "./plan-screen";
import { findBookPlan } from "./plans/plan-edits";
import { RequestStatusScreen } from "./status-screen";

/** A book's preview, from which its plan is created. A book with a plan shows that instead. */
export function BookScreen({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation();
  const { value: book, ...request } = useBook(bookId);
  const plan = findBookPlan(useRecords(useUserData().plans), bookId);
  if (plan) return <PlanScreen planId={plan.id} />;
  if (!book) return <RequestStatusScreen {...request} />;

  return (
    <Screen>
      <TopBar title={t("books.book")} />
      <WordList words={book.words}>
        <ListCard>
          <BookRow book={book} />
        </ListCard>
        <MissingPacksBanner
          dictionaryIds={book.dictionaryIds}
          message={t("study.plan.missingPacks")}
        />
        <SectionHeading title={t("books.wordList")} />
      </WordList>
      <Button
        label={t("study.plan.create")}
        onPress={() => openPlanSetup(bookId)}
        style={styles.button}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.gutter },
});
