import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { countDaysBetween, type DateString } from "@/src/lib/dates/calendar";
import { useToday } from "@/src/lib/dates/use-today";
import { radii } from "@/src/lib/theme/metrics";
import type { ColorName } from "@/src/lib/theme/palette";
import { useColors } from "@/src/lib/theme/theme";
import type { CardState, Grade } from "@/src/lib/user-data/records";

import { DoubleTapGuard } from "./double-tap-guard";
import { applyAnswer, isMastered } from "../rules/schedule";

interface AnswerButtonsProps {
  card: CardState;
  isRevealed: boolean;
  onReveal: () => void;
  onGrade: (grade: Grade) => void;
}

const GRADES: { grade: Grade; color?: ColorName }[] = [
  { grade: "forgot", color: "error" },
  { grade: "vague", color: "warning" },
  { grade: "know" },
];

/** "Show answer", and after it the three grades with the day on which each returns the card. */
export function AnswerButtons({
  card,
  isRevealed,
  onReveal,
  onGrade,
}: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DoubleTapGuard style={styles.buttons}>
      {isRevealed ? (
        GRADES.map(({ grade, color }) => (
          <AnswerButton
            key={grade}
            label={t(`study.grade.${grade}`)}
            caption={describeNextReview(applyAnswer(card, grade, today), today, t)}
            color={color}
            onPress={() => onGrade(grade)}
          />
        ))
      ) : (
        <AnswerButton label={t("study.session.reveal")} onPress={onReveal} />
      )}
    </DoubleTapGuard>
  );
}

function describeNextReview(card: CardState, today: DateString, t: TFunction): string {
  if (isMastered(card)) return t("study.counts.mastered");
  const dayCount = countDaysBetween(today, card.nextDue);
  if (dayCount === 0) return t("study.session.returnsLater");
  if (dayCount === 1) return t("study.session.returnsTomorrow");
  return t("study.session.returnsIn", { count: dayCount });
}

interface AnswerButtonProps {
  label: string;
  caption?: string;
  /** The label's color on a plain button. Without it the button is filled. */
  color?: ColorName;
  onPress: () => void;
}

function AnswerButton({ label, caption, color, onPress }: AnswerButtonProps): ReactElement {
  const backgroundColor = useColors()[color ? "surface" : "accentFill"];
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={[styles.button, { backgroundColor }]}>
        <Text variant="gloss" color={color ?? "onAccentFill"} style={styles.label}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="tag" color={color ?? "onAccentFill"}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Three equal columns, which wrap when large text no longer fits a third of the width.
  buttons: { flexDirection: "row", flexWrap: "wrap", padding: 8 },
  target: { flexGrow: 1, minWidth: "33.3%", padding: 4 },
  button: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 64,
    padding: 6,
    borderRadius: radii.card,
  },
  label: { fontWeight: "500" },
});
