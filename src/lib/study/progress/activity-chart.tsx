import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Card } from "@/src/lib/components/card";
import { Divider } from "@/src/lib/components/divider";
import { Icon } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { formatDate } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import type { ColorName } from "@/src/lib/theme/palette";
import { useColors } from "@/src/lib/theme/theme";
import { useRecords, useUserData } from "@/src/lib/user-data/use-user-data";

import { CHART_DAY_COUNT, type ChartDay, listChartDays, sumStudyDays } from "../rules/study-days";

const CHART_HEIGHT = 132;
const BAR_RADIUS = 4;
/** The part of a day's width that its bar fills. */
const BAR_WIDTH_FRACTION = 0.68;
/** Keeps a day of two or three words from filling the whole height. */
const MIN_SCALE_COUNT = 20;

/** New words and reviews on each recent day, over all plans and devices. */
export function ActivityChart(): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const days = listChartDays(useRecords(useUserData().studyDays), today);
  const totals = sumStudyDays(days);
  const dateLabels = days.map(({ date }) => formatDate(date, today, i18n.language));
  const description = days
    .map((day, index) => t("study.progress.chartDay", { ...day, date: dateLabels[index] }))
    .join("; ");

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title}>
          {t("study.progress.chartTitle", { dayCount: CHART_DAY_COUNT })}
        </Text>
        <LegendItem color="accentFill" label={t("study.kind.new")} count={totals.newCount} />
        <LegendItem color="accentMuted" label={t("study.kind.review")} count={totals.reviewCount} />
      </View>
      <View>
        {totals.newCount + totals.reviewCount > 0 ? (
          <View accessible role="img" aria-label={description}>
            <Bars days={days} />
          </View>
        ) : (
          <View style={styles.emptyChart}>
            <Text variant="label" color="secondaryText" isCentered>
              {t("study.progress.chartEmpty")}
            </Text>
          </View>
        )}
        <Divider />
      </View>
      <View aria-hidden style={styles.axis}>
        {[dateLabels[0], t("study.progress.today")].map((label) => (
          <Text key={label} variant="caption" color="secondaryText">
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

interface LegendItemProps {
  color: ColorName;
  label: string;
  count: number;
}

function LegendItem({ color, label, count }: LegendItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legendItem}>
      <Icon name="circle" size={13} color={color} />
      <Text variant="caption" color="secondaryText">
        {label} {t("study.number", { value: count })}
      </Text>
    </View>
  );
}

function Bars({ days }: { days: ChartDay[] }): ReactElement {
  const colors = useColors();
  const maxCount = Math.max(MIN_SCALE_COUNT, ...days.map((day) => day.newCount + day.reviewCount));
  const dayWidthPercent = 100 / (days.length - 1 + BAR_WIDTH_FRACTION);
  const buildTransform = (count: number) => `translate(0 ${CHART_HEIGHT * (1 - count / maxCount)})`;

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {days.map(({ date, newCount, reviewCount }, index) => {
        // A bar extends below the chart, which clips its bottom corners square.
        const bar = {
          x: `${index * dayWidthPercent}%`,
          width: `${BAR_WIDTH_FRACTION * dayWidthPercent}%`,
          height: CHART_HEIGHT + BAR_RADIUS,
        };
        const newBarRadius = reviewCount === 0 ? BAR_RADIUS : 0;
        return (
          <Fragment key={date}>
            <Rect
              {...bar}
              transform={buildTransform(newCount + reviewCount)}
              rx={BAR_RADIUS}
              fill={colors.accentMuted}
            />
            <Rect
              {...bar}
              transform={buildTransform(newCount)}
              rx={newBarRadius}
              fill={colors.accentFill}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    marginBottom: 12,
  },
  title: { flexGrow: 1, fontWeight: "500" },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 3 },
  emptyChart: { justifyContent: "center", minHeight: CHART_HEIGHT },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
