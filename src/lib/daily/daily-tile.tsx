import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShortcutTile } from "@/src/lib/components/shortcut-tile";
import { useToday } from "@/src/lib/dates/use-today";

import { openDaily } from "./navigation";
import { ITEMS_PER_DAY } from "./streak";
import { useDoneCount } from "./use-daily";

export function DailyTile(): ReactElement {
  const { t } = useTranslation();
  const doneCount = useDoneCount(useToday());
  return (
    <ShortcutTile
      icon="calendar-check-outline"
      title={t("daily.title")}
      value={`${doneCount}/${ITEMS_PER_DAY}`}
      valueLabel={t("daily.progress", { doneCount })}
      onPress={openDaily}
    />
  );
}
