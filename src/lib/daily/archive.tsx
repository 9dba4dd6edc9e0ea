import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCachedRequest } from "@/src/lib/api/use-cached-request";
import { ListCard } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { addCalendarDays, type DateString, formatDate } from "@/src/lib/dates/calendar";
import { uniqueBy } from "@/src/lib/dictionary/collections";
import { shortenGloss } from "@/src/lib/dictionary/gloss";
import { useLanguage } from "@/src/lib/i18n/language";

import { ARCHIVE_DAY_COUNT, type DailyItem, dailyWindowRequest } from "./daily-items";
import { DayProgressIcon } from "./day-progress-icon";
import { openArchivedDay } from "./navigation";
import { useDoneCount } from "./use-daily";

/** The published days before `today`, newest first. Each is named by its first item. */
export function Archive({ today }: { today: DateString }): ReactElement | null {
  const { t } = useTranslation();
  const items = useCachedRequest(dailyWindowRequest).value?.items ?? [];
  const firstDate = addCalendarDays(today, -ARCHIVE_DAY_COUNT);
  const firstItems = uniqueBy(items, ({ date }) => date)
    .filter(({ date }) => firstDate <= date && date < today)
    .reverse();

  if (firstItems.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("daily.archive", { dayCount: ARCHIVE_DAY_COUNT })} />
      <ListCard>
        {firstItems.map((item) => (
          <ArchiveRow key={item.date} item={item} />
        ))}
      </ListCard>
    </>
  );
}

function ArchiveRow({ item }: { item: DailyItem }): ReactElement {
  const { t } = useTranslation();
  const doneCount = useDoneCount(item.date);
  // Relative to itself, a date has no year, which the last 30 days do not need.
  const dateLabel = formatDate(item.date, item.date, useLanguage());
  const title = item.headword ?? t("daily.kind.translation");
  return (
    <ListRow
      aria-label={`${dateLabel}, ${title}, ${t("daily.progress", { doneCount })}`}
      leading={<DayProgressIcon doneCount={doneCount} />}
      title={title}
      subtitle={item.entry ? shortenGloss(item.entry.glossZh) : undefined}
      value={dateLabel}
      onPress={() => openArchivedDay(item.date)}
    />
  );
}
