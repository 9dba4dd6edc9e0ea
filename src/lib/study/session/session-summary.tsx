import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { WordList } from "@/src/lib/books/word-list";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { uniqueBy } from "@/src/lib/dictionary/collections";
import { spacing } from "@/src/lib/theme/metrics";
import { getCardKey } from "@/src/lib/user-data/records";

import { DoubleTapGuard } from "./double-tap-guard";
import type { SessionStep } from "./study-session";
import { returnToTab } from "../navigation";
import type { Answer } from "../rules/schedule";
import { StatisticsCard } from "../statistics-card";

/** Counts each card once, by its first answer, and lists the words that were not known. */
export function SessionSummary({ steps }: { steps: readonly SessionStep[] }): ReactElement {
  const { t } = useTranslation();
  const firstSteps = uniqueBy(steps, ({ card }) => getCardKey(card));
  const listCards = (...answers: Answer[]) =>
    firstSteps.filter(({ answer }) => answers.includes(answer)).map(({ card }) => card);
  const difficultWords = uniqueBy(listCards("vague", "forgot"), ({ entryId }) => entryId);

  return (
    <>
      <WordList words={difficultWords}>
        <EmptyState
          mood="happy"
          title={t("study.session.summaryTitle")}
          message={t(`study.session.${steps.length > 0 ? "summaryMessage" : "skippedMessage"}`)}
        />
        <StatisticsCard
          statistics={[
            { label: t("study.grade.know"), value: listCards("know", "mastered").length },
            { label: t("study.grade.vague"), value: listCards("vague").length, color: "warning" },
            { label: t("study.grade.forgot"), value: listCards("forgot").length, color: "error" },
          ]}
        />
        {difficultWords.length > 0 && <SectionHeading title={t("study.session.difficultWords")} />}
      </WordList>
      <DoubleTapGuard style={styles.footer}>
        <Button label={t("study.session.backHome")} onPress={() => returnToTab("/")} />
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.gutter },
});
