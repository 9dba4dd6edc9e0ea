import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BookTile } from "@/src/lib/books/book-tile";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { LoadingState } from "@/src/lib/components/loading-state";
import { saveWithRetryToast } from "@/src/lib/components/toast";
import { formatDate } from "@/src/lib/dates/calendar";
import { getToday, useToday } from "@/src/lib/dates/use-today";
import type { Plan } from "@/src/lib/user-data/records";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { openSession } from "./navigation";
import { PlanProgressBar } from "./plan-progress-bar";
import { updatePlan } from "./plans/plan-edits";
import type { PlanOverview } from "./plans/use-plans";
import { hasCardsToday } from "./rules/plan-progress";

interface TodayCardProps {
  overview: PlanOverview;
  /** Whether this card has the screen's one filled button. */
  isPrimary: boolean;
  onOpen?: () => void;
}

/** What a plan asks of the user today. */
export function TodayCard({ overview, isPrimary, onOpen }: TodayCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { plan, title, book, status, newCount, dueCount } = overview;
  const action = useNextAction(overview);
  if (overview.isBookLoading) return <LoadingState rowCount={2} />;

  function describeToday(): string {
    if (status === "upcoming") {
      return t("study.today.startsOn", { date: formatDate(plan.startDate, today, i18n.language) });
    }
    if (status !== "active") return t(`study.status.${status}`);
    if (book?.error) return t("study.today.bookMissing");
    return hasCardsToday(overview)
      ? t("study.today.remaining", { newCount, dueCount })
      : t("study.today.finished");
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<BookTile book={book?.value} />}
        title={title}
        subtitle={describeToday()}
        trailing={action ? undefined : <Icon name="check-circle" color="success" />}
        onPress={onOpen}
      />
      <PlanProgressBar overview={overview} />
      {action && (
        <Button
          {...action}
          variant={isPrimary ? "filled" : "tonal"}
          accessibilityHint={title}
          style={styles.button}
        />
      )}
    </Card>
  );
}

/** The next step in a plan, or null once today's cards are finished. */
function useNextAction(overview: PlanOverview): { label: string; onPress: () => void } | null {
  const { t } = useTranslation();
  const userData = useUserData();
  const { plan, book, status, learnedCount } = overview;
  const savePlan = (changes: Partial<Plan>) =>
    saveWithRetryToast(() => updatePlan(userData, plan.id, changes));

  if (hasCardsToday(overview)) {
    const label = t(learnedCount === 0 ? "study.today.start" : "study.today.continue");
    return { label, onPress: () => openSession(plan.id) };
  }
  if (status === "paused") {
    return { label: t("study.plan.resume"), onPress: () => savePlan({ status: "active" }) };
  }
  if (status === "upcoming") {
    const label = t("study.today.startToday");
    return { label, onPress: () => savePlan({ startDate: getToday() }) };
  }
  return book?.error ? { label: t("common.retry"), onPress: book.refresh } : null;
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 14 },
  button: { marginTop: 12 },
});
