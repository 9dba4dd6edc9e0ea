import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { ErrorState } from "@/src/lib/components/error-state";
import { Icon } from "@/src/lib/components/icon";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Text } from "@/src/lib/components/text";
import { saveWithRetryToast } from "@/src/lib/components/toast";
import type { DateString } from "@/src/lib/dates/calendar";
import { TappableText } from "@/src/lib/lookup/tappable-text";
import { getDailyDoneKey } from "@/src/lib/user-data/records";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import type { DailyItem } from "./daily-items";
import { ItemCard, ItemHeader } from "./item-card";
import { NoItemsBanner } from "./no-items-banner";
import type { DailyKey } from "./streak";
import { useDailyItems, useIsDone } from "./use-daily";

/** The items of `date` with their notes, each to be marked as done. */
export function DayItems({ date }: { date: DateString }): ReactElement {
  const { t } = useTranslation();
  const { value: items, error, refresh } = useDailyItems(date);

  if (error) return <ErrorState error={error} onRetry={refresh} />;
  if (!items) return <LoadingState />;
  if (items.length === 0) {
    return <NoItemsBanner action={{ label: t("daily.refresh"), onPress: refresh }} />;
  }
  return (
    <>
      {items.map((item) => (
        <ItemCard
          key={getDailyDoneKey(item)}
          item={item}
          header={<ItemHeader item={item} />}
          note={item.note !== "" && <Note item={item} />}
          footer={<DoneButton date={date} kind={item.kind} />}
        />
      ))}
    </>
  );
}

function Note({ item: { note, fieldId } }: { item: DailyItem }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="lightbulb-on-outline" size={18} color="warning" />
      <TappableText
        text={note}
        subject={{ fieldId }}
        accessibilityLanguage="zh"
        variant="label"
        color="secondaryText"
        style={styles.noteText}
      />
    </View>
  );
}

function DoneButton({ date, kind }: DailyKey): ReactElement {
  const { t } = useTranslation();
  const { dailyDone, getNow } = useUserData();
  const isDone = useIsDone({ date, kind });

  function markAsDone(): Promise<void> {
    return dailyDone.edit(() => [{ date, kind, doneAt: new Date(getNow()).toISOString() }]);
  }

  return isDone ? (
    <View style={styles.done}>
      <Icon name="check-circle" size={22} color="success" />
      <Text color="success">{t("daily.done")}</Text>
    </View>
  ) : (
    <Button
      variant="tonal"
      icon="check"
      label={t("daily.markAsDone")}
      onPress={() => saveWithRetryToast(markAsDone)}
    />
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 6 },
  noteText: { flex: 1 },
  done: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 48,
  },
});
