import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Text } from "@/src/lib/components/text";
import { addCalendarDays, type DateString } from "@/src/lib/dates/calendar";
import { useLanguage } from "@/src/lib/i18n/language";

import { DayProgressIcon } from "./day-progress-icon";
import { ITEMS_PER_DAY } from "./streak";
import { StreakLabel } from "./streak-label";
import { useDailyItems, useDoneCount } from "./use-daily";

const WEEK_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** The streak, above the progress of the last seven days. */
export function StreakCard({ today }: { today: DateString }): ReactElement | null {
  const { t } = useTranslation();
  const isTodayDone = useDoneCount(today) === ITEMS_PER_DAY;
  const items = useDailyItems(today).value;
  if (!items) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <StreakLabel variant="title" />
        {items.length === ITEMS_PER_DAY && (
          <Text aria-live="polite" variant="caption" color="secondaryText">
            {t(isTodayDone ? "daily.todayDone" : "daily.streakHint")}
          </Text>
        )}
      </View>
      <View style={styles.week}>
        {WEEK_OFFSETS.map((offset) => (
          <Weekday key={offset} date={addCalendarDays(today, offset)} isToday={offset === 0} />
        ))}
      </View>
    </Card>
  );
}

function Weekday({ date, isToday }: { date: DateString; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const doneCount = useDoneCount(date);
  const name = parseISO(date).toLocaleDateString(useLanguage(), { weekday: "short" });
  const label = `${name}, ${t("daily.progress", { doneCount })}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.weekday}>
      <DayProgressIcon doneCount={doneCount} />
      <Text
        variant="tag"
        color={isToday ? "accent" : "secondaryText"}
        isBold={isToday}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  week: { flexDirection: "row", marginHorizontal: -8 },
  weekday: { flex: 1, alignItems: "center", gap: 4 },
});
