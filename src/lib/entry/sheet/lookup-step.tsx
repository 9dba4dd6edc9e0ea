import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhoneticPills } from "@/src/lib/audio/phonetic-pills";
import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { Text } from "@/src/lib/components/text";
import { FavouriteButton } from "@/src/lib/favourites/favourite-button";
import { extractSentence } from "@/src/lib/favourites/tapped-sentence";
import type { LookupRequest } from "@/src/lib/lookup/lookup-request";
import { useMergedEntry } from "@/src/lib/lookup/use-entries";

import { HeadwordLinks } from "../headword-links";
import { HeadwordTitle } from "../headword-title";
import { MissingEntryState } from "../missing-entry-state";
import { buildShortEntry } from "./short-entry";
import { ShortEntryList } from "./short-entry-list";
import { describeTap } from "./tap-details";
import { useTapResolution } from "./use-tap-resolution";

interface LookupStepProps {
  request: LookupRequest;
  onSelectHeadword: (headword: string) => void;
  /** Omitted on the first step. */
  onBack?: () => void;
  onClose: () => void;
}

/** The sheet's content for one step of its history. */
export function LookupStep({
  request,
  onSelectHeadword,
  onBack,
  onClose,
}: LookupStepProps): ReactElement {
  const { t } = useTranslation();
  const { tap, isResolving, error: tapError } = useTapResolution(request);
  const requestedHeadword = request.headword ?? tap?.headword ?? "";
  const { entry, isLoading, error, refresh } = useMergedEntry(isResolving ? "" : requestedHeadword);
  const headword = entry?.headword ?? requestedHeadword;
  const { tappedForm, lemma, phrase } = describeTap(tap, headword);
  const shortEntry = entry && buildShortEntry(entry.entries, request);
  const leadingEntry = shortEntry?.senses[0]?.entry;

  function openFullEntry(): void {
    // In a text of a known subject, the full entry continues with the field that the sheet led with.
    const hasSubject = request.fieldId !== undefined || request.dictionaryId !== undefined;
    const fieldId = hasSubject ? leadingEntry?.fieldId : undefined;
    router.replace({ pathname: "/entry", params: { headword, fieldId } });
  }

  return (
    <>
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t("entry.sheet.previous")}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <View style={styles.title}>
          <HeadwordTitle headword={headword} variant="heading" />
          {tappedForm !== null && (
            <Text variant="caption" color="secondaryText">
              {t("entry.sheet.tappedForm", { form: tappedForm })}
            </Text>
          )}
        </View>
        {leadingEntry && (
          <FavouriteButton entry={leadingEntry} sentence={extractSentence(request, headword)} />
        )}
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      {entry && <PhoneticPills entry={entry} />}
      <HeadwordLinks
        phrase={phrase}
        lemma={entry?.lemma ?? lemma}
        relatedHeadwords={entry?.relatedHeadwords ?? []}
        onSelect={onSelectHeadword}
      />
      {shortEntry ? (
        <>
          <ShortEntryList {...shortEntry} />
          <Button label={t("entry.sheet.fullEntry")} onPress={openFullEntry} />
        </>
      ) : (
        <MissingEntryState
          headword={headword}
          loadState={{ isLoading: isResolving || isLoading, error: error ?? tapError, refresh }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", marginRight: -9 },
  backButton: { marginLeft: -10 },
  title: { flex: 1, paddingVertical: 4 },
});
