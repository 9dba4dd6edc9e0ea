import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { radii, spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { openSession } from "./navigation";
import { usePlanOverviews } from "./plans/use-plans";
import { sumCounts } from "./rules/study-days";

/** Home's way into study: due reviews, else new words, else the Study tab. */
export function ReviewButton(): ReactElement {
  const { t } = useTranslation();
  const overviews = usePlanOverviews();
  const dueCount = sumCounts(overviews, "dueCount");
  const newCount = sumCounts(overviews, "newCount");

  if (dueCount > 0) return <SessionButton kind="review" count={dueCount} />;
  if (newCount > 0) return <SessionButton kind="learn" count={newCount} />;
  if (overviews.length === 0) {
    return <StudyTabButton icon="cards" label={t("study.home.chooseBook")} />;
  }
  const isFinished = overviews.some(({ status, bookWords }) => status === "active" && bookWords);
  return isFinished ? (
    <StudyTabButton icon="check-circle" label={t("study.today.finished")} />
  ) : (
    <StudyTabButton icon="cards" label={t("study.home.viewPlans")} />
  );
}

function SessionButton({ kind, count }: { kind: "review" | "learn"; count: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      aria-label={t(`study.home.${kind}Label`, { count })}
      onPress={() => openSession()}
      style={[styles.button, { backgroundColor: colors.accentFill }]}
    >
      <Icon name="cards" color="onAccentFill" />
      <Text color="onAccentFill" style={styles.label}>
        {t(`study.home.${kind}`)}
      </Text>
      <View style={[styles.badge, { backgroundColor: colors.onAccentFill }]}>
        <Text variant="label" color="accentFill" isBold>
          {t("study.number", { value: count })}
        </Text>
      </View>
    </Touchable>
  );
}

function StudyTabButton({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const backgroundColor = useColors().surface;
  return (
    <Touchable
      onPress={() => router.navigate("/study")}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color="accent" />
      <Text color="accent" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={22} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  label: { flex: 1, fontWeight: "500" },
  badge: { paddingHorizontal: 10, paddingVertical: 1, borderRadius: radii.search },
});
