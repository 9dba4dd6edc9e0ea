import { useMutation } from "@tanstack/react-query";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import { Button } from "@/src/lib/components/button";
import { ListCard } from "@/src/lib/components/card";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import { formatDate, toDateString, toLocalDateTime, toTimeString } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";
import { spacing } from "@/src/lib/theme/metrics";

import { DateTimeRow } from "./date-time-row";
import { DiscardGuard } from "./discard-guard";
import { FinishDateCard } from "./finish-date-card";
import { NewPerDayCard } from "./new-per-day-card";
import { parseNewPerDay, type PlanSettings } from "../rules/plan-settings";

interface PlanFormProps {
  title: string;
  submitLabel: string;
  initialSettings: PlanSettings;
  wordCount: number;
  dictionaryIds: readonly string[];
  onSave: (settings: PlanSettings) => Promise<unknown>;
  onSaved: () => void;
  /** The row that names the book. */
  children: ReactNode;
}

export function PlanForm(props: PlanFormProps): ReactElement {
  const { title, submitLabel, initialSettings, wordCount, dictionaryIds, children } = props;
  const { t, i18n } = useTranslation();
  const today = useToday();
  const [newPerDayText, setNewPerDayText] = useState(String(initialSettings.newPerDay));
  const [reminderTime, setReminderTime] = useState(initialSettings.reminderTime);
  const [startDate, setStartDate] = useState(initialSettings.startDate);
  const newPerDay = parseNewPerDay(newPerDayText);
  const settings = newPerDay === null ? null : { newPerDay, reminderTime, startDate };
  const minimumStartDate = initialSettings.startDate < today ? initialSettings.startDate : today;

  const { mutate, isPending, isError, isSuccess } = useMutation({ mutationFn: props.onSave });
  // The screen closes in an effect, so that DiscardGuard has seen the save by then.
  const onSaved = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (isSuccess) onSaved();
  }, [isSuccess]);

  return (
    <Screen>
      <TopBar title={title} />
      <ScreenScrollView keyboardDismissMode="on-drag">
        <ListCard>{children}</ListCard>
        <NewPerDayCard text={newPerDayText} onChangeText={setNewPerDayText} />
        <ListCard>
          <DateTimeRow
            mode="time"
            icon="bell-outline"
            title={t("study.plan.reminderTime")}
            subtitle={t("study.plan.reminderHint")}
            value={toLocalDateTime(today, reminderTime)}
            valueText={reminderTime}
            onChange={(value) => setReminderTime(toTimeString(value))}
          />
          <DateTimeRow
            mode="date"
            icon="calendar-blank-outline"
            title={t("study.plan.startDate")}
            value={parseISO(startDate)}
            valueText={formatDate(startDate, today, i18n.language)}
            minimumDate={parseISO(minimumStartDate)}
            onChange={(value) => setStartDate(toDateString(value))}
          />
        </ListCard>
        {settings && <FinishDateCard settings={settings} wordCount={wordCount} />}
        <MissingPacksBanner dictionaryIds={dictionaryIds} message={t("study.plan.missingPacks")} />
      </ScreenScrollView>
      <View style={styles.footer}>
        {isError && (
          <Text role="alert" variant="label" color="error" isCentered>
            {t("common.errors.saveFailed")}
          </Text>
        )}
        <Button
          label={submitLabel}
          disabled={!settings}
          isPending={isPending}
          onPress={() => settings && mutate(settings)}
        />
      </View>
      <DiscardGuard hasChanges={!isSuccess && !shallow(settings, initialSettings)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, padding: spacing.gutter },
});
