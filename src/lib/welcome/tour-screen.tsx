import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { navigateBack } from "@/src/lib/components/navigate-back";
import { Screen } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import { useDeviceSettings } from "@/src/lib/settings/device-settings";
import { useColors } from "@/src/lib/theme/theme";

import { ActionDock } from "./action-dock";
import {
  CompareSample,
  SearchSample,
  StudySample,
  TapSample,
  TranslateSample,
} from "./tour-samples";

const PAGES = [
  { name: "compare", Sample: CompareSample },
  { name: "search", Sample: SearchSample },
  { name: "tap", Sample: TapSample },
  { name: "translate", Sample: TranslateSample },
  { name: "study", Sample: StudySample },
] as const;

export function TourScreen(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { hasCompletedFirstRun } = useDeviceSettings().settings;
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex >= PAGES.length - 1;

  function showNextPage(): void {
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });
  }

  function finishTour(): void {
    if (hasCompletedFirstRun) navigateBack();
    else router.replace("/choose-fields");
  }

  return (
    <Screen>
      <TopBar>
        {!isLastPage && (
          <Button variant="text" label={t("welcome.tour.skip")} onPress={finishTour} />
        )}
      </TopBar>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {PAGES.map((page, index) => (
          <View key={page.name} aria-hidden={index !== pageIndex} style={{ width, height: "100%" }}>
            <TourPage {...page} />
          </View>
        ))}
      </ScrollView>
      <ActionDock>
        <PageDots pageIndex={pageIndex} />
        {isLastPage ? (
          <Button
            label={t(hasCompletedFirstRun ? "common.done" : "welcome.start")}
            onPress={finishTour}
          />
        ) : (
          <Button label={t("welcome.tour.next")} onPress={showNextPage} />
        )}
      </ActionDock>
    </Screen>
  );
}

function TourPage({ name, Sample }: (typeof PAGES)[number]): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Text role="heading" variant="title" isBold isCentered>
        {t(`welcome.tour.${name}.title`)}
      </Text>
      <Text color="secondaryText" isCentered>
        {t(`welcome.tour.${name}.message`)}
      </Text>
      <Card style={styles.sample}>
        <Sample />
      </Card>
    </ScrollView>
  );
}

function PageDots({ pageIndex }: { pageIndex: number }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().accentFill;
  const label = t("welcome.tour.position", { position: pageIndex + 1, pageCount: PAGES.length });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {PAGES.map(({ name }, index) => (
        <View
          key={name}
          style={[styles.dot, { backgroundColor }, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", gap: 8, padding: 20 },
  sample: { justifyContent: "center", gap: 12, minHeight: 264, marginTop: 20 },
  dots: { flexDirection: "row", justifyContent: "center", gap: 6, paddingBottom: 16 },
  dot: { width: 8, height: 8, borderRadius: 4, opacity: 0.35 },
  currentDot: { width: 22, opacity: 1 },
});
