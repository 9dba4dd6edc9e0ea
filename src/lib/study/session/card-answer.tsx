import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { LoadingState } from "@/src/lib/components/loading-state";
import { FieldTag } from "@/src/lib/components/tag";
import { Text } from "@/src/lib/components/text";
import { parseEntryId } from "@/src/lib/dictionary/entry-id";
import type { Entry, Sense } from "@/src/lib/dictionary/entry-types";
import { ExampleBox } from "@/src/lib/lookup/example-box";
import { SenseLine } from "@/src/lib/lookup/sense-line";
import { TappableText } from "@/src/lib/lookup/tappable-text";
import type { EntryState } from "@/src/lib/lookup/use-entries";
import { usePackState } from "@/src/lib/packs/use-packs";

import { type CardSenses, selectCardSenses } from "./card-senses";

interface CardAnswerProps {
  entryId: string;
  entryState: EntryState;
  onSkip: () => void;
}

/** The back of a card: its own entry in full, and the word's other meanings in brief. */
export function CardAnswer({ entryId, entryState, onSkip }: CardAnswerProps): ReactElement {
  const { t } = useTranslation();
  const { getDictionaryTitle } = useCatalogueNames();
  const dictionaryId = parseEntryId(entryId)?.dictionaryId ?? "";
  const isInstalled = usePackState((state) => state.installed.has(dictionaryId));
  const { entry, isLoading, error, refresh } = entryState;

  if (isLoading) return <LoadingState rowCount={2} />;
  if (!entry) {
    const reason = isInstalled ? "entryRemoved" : "entryMissing";
    return (
      <View style={styles.missingEntry}>
        <Icon name="book-alert-outline" size={32} color="secondaryText" />
        <Text isCentered>{t(`study.session.${reason}`)}</Text>
        <Text variant="label" color="secondaryText" isCentered>
          {t(`study.session.${reason}Hint`)}
        </Text>
        <Button variant="tonal" isCompact label={t("study.session.skip")} onPress={onSkip} />
        {error && <Button variant="text" isCompact label={t("common.retry")} onPress={refresh} />}
      </View>
    );
  }

  const { leadEntry, otherMeanings } = selectCardSenses(entry.entries, entryId);
  return (
    <>
      {leadEntry.id !== entryId && (
        <Text variant="caption" color="warning">
          {t("study.session.substituteSense", { dictionary: getDictionaryTitle(dictionaryId) })}
        </Text>
      )}
      {leadEntry.senses.map((sense, index) => (
        <LeadSense key={index} entry={leadEntry} sense={sense} isFirst={index === 0} />
      ))}
      {otherMeanings.length > 0 && <OtherMeanings otherMeanings={otherMeanings} />}
    </>
  );
}

interface LeadSenseProps {
  entry: Entry;
  sense: Sense;
  isFirst: boolean;
}

function LeadSense({ entry, sense, isFirst }: LeadSenseProps): ReactElement {
  const [example] = sense.examples;
  return (
    <View style={styles.section}>
      {isFirst ? (
        <SenseLine sense={sense} variant="title" dictionaryId={entry.dictionaryId} />
      ) : (
        <SenseLine sense={sense} />
      )}
      {sense.glossEn !== null && (
        <TappableText text={sense.glossEn} subject={entry} color="secondaryText" />
      )}
      {example && <ExampleBox example={example} entry={entry} />}
    </View>
  );
}

function OtherMeanings({ otherMeanings }: Pick<CardSenses, "otherMeanings">): ReactElement {
  const { t } = useTranslation();
  const { getFieldName } = useCatalogueNames();
  return (
    <View style={styles.section}>
      <Text variant="label" color="secondaryText">
        {t("study.session.otherSenses")}
      </Text>
      {otherMeanings.map(({ fieldId, gloss }) => (
        <View key={fieldId} style={styles.otherMeaning}>
          <FieldTag fieldId={fieldId} label={getFieldName(fieldId)} />
          <Text variant="label">{gloss}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  otherMeaning: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 2,
  },
  missingEntry: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8 },
});
