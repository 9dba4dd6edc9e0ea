import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Text } from "@/src/lib/components/text";
import { countDaysBetween, formatDate } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";

import { computeFinishDate, type PlanSettings } from "../rules/plan-settings";

interface FinishDateCardProps {
  settings: PlanSettings;
  wordCount: number;
}

export function FinishDateCard({ settings, wordCount }: FinishDateCardProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const finishDate = computeFinishDate(settings, wordCount);
  // The date counts from the start date, so a running plan's can be in the past.
  if (wordCount === 0 || finishDate < today) return null;
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <Text variant="label" color="secondaryText" isCentered>
        {t("study.plan.finishDate")}
      </Text>
      <Text variant="heading" color="accent" isCentered>
        {formatDate(finishDate, today, i18n.language)}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {t("study.plan.duration", { count: countDaysBetween(settings.startDate, finishDate) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
