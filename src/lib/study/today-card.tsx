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
import { useToday } from "@/src/lib/dates/use-today";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { openPlanEditor, openSession } from "./navigation";
import { PlanProgressBar } from "./plan-progress-bar";
import { updatePlan } from "./plans/plan-edits";
import type { PlanOverview } from "./plans/use-plans";
import { hasCardsToday } from "./rules/plan-progress";

interface TodayCardProps {
  overview: PlanOverview;
  /** Whether this card has the screen's one filled button. */
  isPrimary: boolean;
}

/** What a plan asks of the user today. */
export function TodayCard({ overview, isPrimary }: TodayCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { plan, title, book, status, newCount, dueCount, learnedCount } = overview;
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
        trailing={<StatusAccessory overview={overview} />}
      />
      <PlanProgressBar overview={overview} />
      {hasCardsToday(overview) && (
        <Button
          variant={isPrimary ? "filled" : "tonal"}
          label={t(learnedCount === 0 ? "study.today.start" : "study.today.continue")}
          accessibilityHint={title}
          onPress={() => openSession(plan.id)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

/** The action that gets a stopped plan going, or a check mark once today's cards are finished. */
function StatusAccessory({ overview }: { overview: PlanOverview }): ReactElement | null {
  const { t } = useTranslation();
  const userData = useUserData();
  const { plan, book, status } = overview;
  const renderButton = (label: string, onPress: () => void) => (
    <Button variant="tonal" isCompact label={label} onPress={onPress} />
  );

  if (status === "paused") {
    return renderButton(t("study.today.resume"), () =>
      saveWithRetryToast(() => updatePlan(userData, plan.id, { status: "active" })),
    );
  }
  if (status === "upcoming")
    return renderButton(t("study.today.edit"), () => openPlanEditor(plan.id));
  if (book?.error) return renderButton(t("common.retry"), book.refresh);
  return hasCardsToday(overview) ? null : <Icon name="check-circle" color="success" />;
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 14 },
  button: { marginTop: 12 },
});
