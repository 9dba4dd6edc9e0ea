import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BackButtonListener } from "@/src/lib/components/back-button-listener";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TabTopBar } from "@/src/lib/components/top-bar";
import { DailyCards } from "@/src/lib/daily/daily-cards";
import { useReceivedText } from "@/src/lib/lookup/text-handoff";
import { ReviewButton } from "@/src/lib/study/review-button";

import { CorruptPackNotice, DownloadNotice } from "./pack-notices";
import { RecentSearches } from "./recent-searches";
import { SearchResults } from "./results/search-results";
import { SearchDock } from "./search-dock";
import { useSearchInput } from "./use-search-input";

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const input = useSearchInput();
  useReceivedText("search", input.submitText);

  const hasQuery = input.query !== "";
  return (
    <Screen hasTabBar>
      <TabTopBar title={t("common.appName")} />
      {hasQuery ? (
        <SearchResults query={input.query} />
      ) : (
        <HomeContent onSearch={input.submitText} />
      )}
      <SearchDock input={input} />
      {hasQuery && <BackButtonListener onPress={() => input.submitText("")} />}
    </Screen>
  );
}

const HomeContent = memo(function HomeContent({ onSearch }: { onSearch: (text: string) => void }) {
  return (
    <ScreenScrollView>
      <ReviewButton />
      <DownloadNotice />
      <CorruptPackNotice />
      <DailyCards />
      <RecentSearches onSelect={onSearch} />
    </ScreenScrollView>
  );
});
