import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Word } from "@/src/lib/books/book";
import { WordList } from "@/src/lib/books/word-list";
import { Chip } from "@/src/lib/components/chip";
import { type DateString, formatDate } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";

import type { PlanOverview } from "./plans/use-plans";

const GROUP_NAMES = ["learning", "new", "mastered"] as const;
type GroupName = (typeof GROUP_NAMES)[number];

interface PlanWord extends Word {
  nextDue?: DateString;
}

interface PlanWordsProps {
  overview: PlanOverview;
  /** The cards that scroll above the words. */
  children: ReactNode;
}

/** A plan's words in one state at a time. Those being learned show their next review. */
export function PlanWords({ overview, children }: PlanWordsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const [selectedName, setSelectedName] = useState<GroupName>("learning");
  const { deck, bookWords = [] } = overview;
  const groups: Record<GroupName, PlanWord[]> = {
    learning: deck.listScheduledCards(),
    new: deck.listNewWords(bookWords),
    mastered: deck.listMasteredCards(),
  };
  const hasWords = (name: GroupName) => groups[name].length > 0;
  const visibleName = [selectedName, ...GROUP_NAMES].find(hasWords) ?? selectedName;

  function describeNextReview({ nextDue = today }: PlanWord): string {
    return nextDue <= today
      ? t("study.counts.due")
      : t("study.words.dueOn", { date: formatDate(nextDue, today, i18n.language) });
  }

  return (
    <WordList
      words={groups[visibleName]}
      describeWord={visibleName === "learning" ? describeNextReview : undefined}
    >
      {children}
      <View role="radiogroup" style={styles.chips}>
        {GROUP_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`study.words.${name}`, { wordCount: groups[name].length })}
            isSelected={name === visibleName}
            disabled={!hasWords(name)}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </View>
    </WordList>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
