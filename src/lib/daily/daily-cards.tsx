import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/src/lib/api/describe-error";
import { Banner } from "@/src/lib/components/banner";
import { Icon } from "@/src/lib/components/icon";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { formatDate } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import { useLanguage } from "@/src/lib/i18n/language";
import { getDailyDoneKey } from "@/src/lib/user-data/records";

import type { DailyItem } from "./daily-items";
import { ItemCard, ItemHeader } from "./item-card";
import { openDaily } from "./navigation";
import { NoItemsBanner } from "./no-items-banner";
import { StreakLabel } from "./streak-label";
import { useDailyItems, useIsDone } from "./use-daily";

/** Today's word and translation on Home. Their headers lead to the Daily screen. */
export function DailyCards(): ReactElement {
  const { t } = useTranslation();
  const { value: items, error, refresh } = useDailyItems(useToday());

  if (error) {
    return (
      <Banner
        icon="calendar-alert-outline"
        message={t("daily.loadFailed")}
        detail={describeError(error)}
        action={{ label: t("common.retry"), onPress: refresh }}
      />
    );
  }
  if (!items) return <LoadingState rowCount={3} />;
  if (items.length === 0) {
    return <NoItemsBanner action={{ label: t("daily.openArchive"), onPress: openDaily }} />;
  }
  return (
    <>
      {items.map((item) => (
        <ItemCard key={getDailyDoneKey(item)} item={item} header={<HeaderButton item={item} />} />
      ))}
    </>
  );
}

function HeaderButton({ item }: { item: DailyItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isDone = useIsDone(item);
  const isWord = item.kind === "word";
  return (
    <Touchable accessibilityHint={t("daily.openHint")} onPress={openDaily}>
      <ItemHeader item={item} trailing={isWord ? undefined : <StreakLabel variant="caption" />}>
        {isWord && (
          <Text variant="caption" color="accent">
            · {formatDate(item.date, item.date, language)}
          </Text>
        )}
        <Icon name={isDone ? "check-circle" : "chevron-right"} size={16} color="accent" />
      </ItemHeader>
    </Touchable>
  );
}
