import { router } from "expo-router";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import { spacing } from "@/src/lib/theme/metrics";

const FAQ_SECTIONS = [
  { name: "lookup", topics: ["wildcards", "packs", "fields", "modelWritten"] },
  { name: "study", topics: ["reviews", "reminders"] },
  { name: "account", topics: ["sync", "signOut", "privacy"] },
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t("shell.menu.help")} />
      <ScreenScrollView>
        <ListCard>
          <ListRow
            title={t("feedback.title")}
            subtitle={t("feedback.subtitle")}
            leading={<Icon name="message-text-outline" color="accent" />}
            onPress={() => router.navigate("/feedback")}
          />
        </ListCard>
        {FAQ_SECTIONS.map(({ name, topics }) => (
          <Fragment key={name}>
            <SectionHeading title={t(`feedback.faqSections.${name}`)} />
            <ListCard>
              {topics.map((topic) => (
                <FaqItem
                  key={topic}
                  question={t(`feedback.faq.${topic}.question`)}
                  answer={t(`feedback.faq.${topic}.answer`)}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

function FaqItem({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        titleColor={isExpanded ? "accent" : "text"}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={22} color="secondaryText" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text selectable variant="label" color="secondaryText" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.cardPadding },
});
