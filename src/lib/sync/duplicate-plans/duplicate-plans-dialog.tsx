import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { describeError } from "@/src/lib/api/describe-error";
import { Button } from "@/src/lib/components/button";
import { Dialog } from "@/src/lib/components/dialog";
import { Icon } from "@/src/lib/components/icon";
import { ProgressBar } from "@/src/lib/components/progress-bar";
import { Text } from "@/src/lib/components/text";
import { hideToast } from "@/src/lib/components/toast";
import { Touchable } from "@/src/lib/components/touchable";
import { formatDate } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import { useLanguage } from "@/src/lib/i18n/language";
import { type PlanOverview, usePlanOverviews } from "@/src/lib/study/plans/use-plans";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { keepPlan } from "./duplicate-plans";
import type { SyncScheduler } from "../sync-scheduler";

interface DuplicatePlansDialogProps {
  bookId: string;
  scheduler: SyncScheduler;
  onPostpone: () => void;
}

/** Asks which plan of `bookId` to keep. The one with the most progress is selected at first. */
export function DuplicatePlansDialog({
  bookId,
  scheduler,
  onPostpone,
}: DuplicatePlansDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const userData = useUserData();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (planId: string) => keepPlan(userData, planId, scheduler.syncOrThrow),
  });
  // The dialog often opens right after sign-in, whose toast would cover it on a small phone.
  useEffect(hideToast, []);

  const overviews = usePlanOverviews()
    .filter(({ plan }) => plan.bookId === bookId)
    .sort((first, second) => second.learnedCount - first.learnedCount);
  const selected = overviews.find(({ plan }) => plan.id === selectedPlanId) ?? overviews[0];
  if (!selected) return null;

  return (
    <Dialog
      title={t("sync.duplicates.title")}
      onDismiss={onPostpone}
      actions={
        <>
          <Button
            variant="text"
            label={t("sync.duplicates.later")}
            disabled={isPending}
            onPress={onPostpone}
          />
          <Button
            variant="text"
            label={t("sync.duplicates.keep")}
            isPending={isPending}
            onPress={() => mutate(selected.plan.id)}
          />
        </>
      }
    >
      <Text color="secondaryText">{t("sync.duplicates.message", { title: selected.title })}</Text>
      {error && (
        <Text role="alert" variant="label" color="error">
          {describeError(error)}
        </Text>
      )}
      <View role="radiogroup" style={styles.options}>
        {overviews.map((overview) => (
          <PlanOption
            key={overview.plan.id}
            overview={overview}
            isSelected={overview === selected}
            onPress={() => setSelectedPlanId(overview.plan.id)}
          />
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {t("sync.duplicates.mergeHint")}
      </Text>
    </Dialog>
  );
}

interface PlanOptionProps {
  overview: PlanOverview;
  isSelected: boolean;
  onPress: () => void;
}

function PlanOption({ overview, isSelected, onPress }: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { plan, wordCount, learnedCount, masteredCount, dueCount } = overview;
  const date = formatDate(plan.startDate, useToday(), useLanguage());
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, { borderColor: isSelected ? colors.accentFill : colors.divider }]}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? "accent" : "secondaryText"}
      />
      <View style={styles.details}>
        <Text>{t("sync.duplicates.started", { date, newPerDay: plan.newPerDay })}</Text>
        <ProgressBar
          fraction={learnedCount / Math.max(wordCount, 1)}
          label={t("study.counts.learned")}
        />
        <Text variant="caption" color="secondaryText">
          {t("study.plan.counts", { learnedCount, masteredCount, dueCount })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 12,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  details: { flex: 1, gap: 6 },
});
