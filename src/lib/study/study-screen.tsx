import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookCatalogue } from "@/src/lib/books/book-catalogue";
import { Card } from "@/src/lib/components/card";
import { Mascot } from "@/src/lib/components/mascot";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TabTopBar } from "@/src/lib/components/top-bar";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";

import { openBook, openPlan } from "./navigation";
import { usePlanOverviews } from "./plans/use-plans";
import { hasCardsToday } from "./rules/plan-progress";
import { TodayCard } from "./today-card";

interface StudyScreenProps {
  /** Shown between the plans and the word books. */
  shortcuts?: ReactNode;
}

export function StudyScreen({ shortcuts }: StudyScreenProps): ReactElement {
  const { t } = useTranslation();
  const overviews = usePlanOverviews();
  const primaryOverview = overviews.find(hasCardsToday);
  const dictionaryIds = overviews
    .filter(({ status }) => status === "active" || status === "upcoming")
    .flatMap((overview) => overview.dictionaryIds);

  return (
    <Screen hasTabBar>
      <TabTopBar title={t("shell.tabs.study")} />
      {/* The key scrolls back to the top, where a newly created plan appears. */}
      <ScreenScrollView key={overviews.length}>
        {overviews.length === 0 && <IntroductionCard />}
        {overviews.map((overview) => (
          <TodayCard
            key={overview.plan.id}
            overview={overview}
            isPrimary={overview === primaryOverview}
            onOpen={() => openPlan(overview.plan.id)}
          />
        ))}
        <MissingPacksBanner dictionaryIds={dictionaryIds} message={t("study.today.missingPacks")} />
        {shortcuts}
        <BookCatalogue onSelect={openBook} />
      </ScreenScrollView>
    </Screen>
  );
}

function IntroductionCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.introduction}>
      <View style={styles.texts}>
        <Text role="heading" variant="gloss" isBold>
          {t("study.today.introTitle")}
        </Text>
        <Text variant="label" color="secondaryText">
          {t("study.today.introMessage")}
        </Text>
      </View>
      <Mascot size={84} />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, gap: 4 },
});
