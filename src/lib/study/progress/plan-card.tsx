import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookTile } from "@/src/lib/books/book-tile";
import { Card } from "@/src/lib/components/card";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Tag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { formatDate } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";

import { PlanMenu } from "./plan-menu";
import { openPlan } from "../navigation";
import { PlanProgressBar } from "../plan-progress-bar";
import { describePlanCounts } from "../plans/describe-counts";
import type { PlanOverview } from "../plans/use-plans";
import { computeFinishDate } from "../rules/plan-settings";

export function PlanCard({ overview }: { overview: PlanOverview }): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const { plan, title, book, status, wordCount, learnedCount } = overview;
  if (overview.isBookLoading) return <LoadingState rowCount={2} />;

  const details = [t("study.plan.quota", { newPerDay: plan.newPerDay })];
  if (status === "active" || status === "upcoming") {
    details.push(t("study.plan.reminderAt", { time: plan.reminderTime }));
    const finishDate = computeFinishDate(plan, wordCount);
    if (learnedCount < wordCount && finishDate >= today) {
      details.push(
        t("study.plan.finishesOn", { date: formatDate(finishDate, today, i18n.language) }),
      );
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable onPress={() => openPlan(plan.id)} style={styles.link}>
          <BookTile book={book?.value} />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text>{title}</Text>
              {status !== "active" && <Tag label={t(`study.status.${status}`)} />}
            </View>
            <Text variant="caption" color="secondaryText">
              {details.join(" · ")}
            </Text>
          </View>
        </Touchable>
        <PlanMenu plan={plan} title={title} />
      </View>
      <PlanProgressBar overview={overview} />
      <Text variant="caption" color="secondaryText">
        {describePlanCounts(overview, t)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  // The menu's touch target extends into the card's padding.
  header: { flexDirection: "row", alignItems: "center", marginRight: -12, marginBottom: 6 },
  link: { flex: 1, flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, marginLeft: 12 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
});
