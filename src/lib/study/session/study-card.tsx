import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { PhoneticPills } from "@/src/lib/audio/phonetic-pills";
import { getBookFieldId } from "@/src/lib/books/book-tile";
import { Divider } from "@/src/lib/components/divider";
import { Icon } from "@/src/lib/components/icon";
import { FieldTag, Tag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { useToday } from "@/src/lib/dates/use-today";
import { TappableText } from "@/src/lib/lookup/tappable-text";
import { useMergedEntry } from "@/src/lib/lookup/use-entries";
import { MIN_TOUCH_TARGET, radii, spacing, type TextVariant } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";
import type { CardState } from "@/src/lib/user-data/records";

import { CardAnswer } from "./card-answer";
import { CardMenu, type CardMenuProps } from "./card-menu";
import { SavedSentence } from "./saved-sentence";
import type { PlanOverview } from "../plans/use-plans";
import { classifyCard } from "../rules/schedule";

interface StudyCardProps extends Omit<CardMenuProps, "headword"> {
  card: CardState;
  /** Undefined once a sync has deleted the card's plan. */
  plan: PlanOverview | undefined;
  isRevealed: boolean;
  onReveal: () => void;
}

/** The longest headword that each size fits on one line of a narrow phone. */
const HEADWORD_SIZES: { variant: TextVariant; maxLength: number }[] = [
  { variant: "display", maxLength: 11 },
  { variant: "headword", maxLength: 14 },
  { variant: "heading", maxLength: 18 },
];
/** Fractions of the window's height. */
const QUESTION_HEIGHT_FRACTION = 0.22;
const MAX_ANSWER_OFFSET_FRACTION = 0.32;

export function StudyCard({
  card,
  plan,
  isRevealed,
  onReveal,
  ...menuProps
}: StudyCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { headword } = card;
  const kind = classifyCard(card, useToday());
  const entryState = useMergedEntry(headword);
  const word = entryState.entry ?? { headword, ipaUk: null, ipaUs: null };
  const size = HEADWORD_SIZES.find(({ maxLength }) => headword.length <= maxLength);
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  /** A long saved sentence or large text would leave the revealed answer out of view. */
  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(nativeEvent.layout.y - height * MAX_ANSWER_OFFSET_FRACTION, 0);
    scrollViewRef.current?.scrollTo({ y });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      style={[styles.card, { backgroundColor: colors.surface }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>
        <View style={styles.tags}>
          <Tag
            label={t(`study.kind.${kind}`)}
            appearance={{ color: colors.accent, tint: colors.accentTint }}
          />
          {plan && <FieldTag fieldId={getBookFieldId(plan.book?.value)} label={plan.title} />}
        </View>
        <CardMenu headword={headword} {...menuProps} />
      </View>
      <View style={[styles.question, { minHeight: height * QUESTION_HEIGHT_FRACTION }]}>
        <TappableText
          role="heading"
          text={headword}
          variant={size?.variant ?? "title"}
          isBold
          isCentered
        />
        <PhoneticPills entry={word} isCentered />
      </View>
      <SavedSentence word={word} />
      {isRevealed && (
        <View onLayout={scrollToAnswer}>
          <Divider />
        </View>
      )}
      {isRevealed ? (
        <CardAnswer entryId={card.entryId} entryState={entryState} onSkip={menuProps.onSkip} />
      ) : (
        <Touchable onPress={onReveal} style={styles.hint}>
          <Icon name="head-lightbulb-outline" size={32} color="secondaryText" />
          <Text variant="label" color="secondaryText" isCentered>
            {t("study.session.recallHint")}
          </Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, borderRadius: radii.card },
  content: { flexGrow: 1, gap: 14, padding: 20, paddingTop: 8 },
  // The padding balances the menu button, so that the tags are centered on the card.
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -16,
    paddingLeft: MIN_TOUCH_TARGET,
  },
  tags: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
  question: { justifyContent: "center", gap: 12, paddingBottom: 12 },
  hint: { flexGrow: 1, alignItems: "center", gap: 8 },
});
