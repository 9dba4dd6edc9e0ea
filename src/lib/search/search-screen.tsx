import { useIsFocused } from "expo-router";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TabTopBar } from "@/src/lib/components/top-bar";
import { useBackButton } from "@/src/lib/hooks/use-back-button";
import { useReceivedText } from "@/src/lib/lookup/text-handoff";
import { ReviewButton } from "@/src/lib/study/review-button";

import { CorruptPackNotice, DownloadNotice } from "./pack-notices";
import { RecentSearches } from "./recent-searches";
import { SearchResults } from "./results/search-results";
import { SearchDock } from "./search-dock";
import { useSearchInput } from "./use-search-input";

interface SearchScreenProps {
  /** Shown below the review button while there is no query. */
  dailyCards?: ReactNode;
  /** Shown inside the empty search box. */
  inputButtons?: ReactNode;
}

export function SearchScreen({ dailyCards, inputButtons }: SearchScreenProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const input = useSearchInput();
  useReceivedText("search", input.submitText);

  const hasQuery = input.query !== "";
  return (
    <Screen hasTabBar>
      <TabTopBar title={t("common.appName")} />
      {hasQuery ? (
        <SearchResults query={input.query} />
      ) : (
        <HomeContent dailyCards={dailyCards} onSearch={input.submitText} />
      )}
      <SearchDock input={input} inputButtons={inputButtons} />
      {hasQuery && isFocused && <BackButtonListener onPress={() => input.submitText("")} />}
    </Screen>
  );
}

interface HomeContentProps {
  dailyCards: ReactNode;
  onSearch: (text: string) => void;
}

const HomeContent = memo(function HomeContent({ dailyCards, onSearch }: HomeContentProps) {
  return (
    <ScreenScrollView>
      <ReviewButton />
      <DownloadNotice />
      <CorruptPackNotice />
      {dailyCards}
      <RecentSearches onSelect={onSearch} />
    </ScreenScrollView>
  );
});

function BackButtonListener({ onPress }: { onPress: () => void }): null {
  useBackButton(onPress);
  return null;
}
