import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Banner } from "@/src/lib/components/banner";
import { MAX_WILDCARD_RESULTS } from "@/src/lib/dictionary/wildcard-search";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import { CorruptPackNotice } from "@/src/lib/search/pack-notices";
import { useFieldFilter } from "@/src/lib/search/use-field-filter";
import { listWords } from "@/src/lib/text/tokenizer";
import { spacing } from "@/src/lib/theme/metrics";

import type { LocalResults } from "./local-results";
import type { ResultSection } from "./sections";

interface ResultNoticesProps {
  local: LocalResults;
  sections: readonly ResultSection[];
  remoteOtherFieldIds: readonly string[];
}

/** The banners above the result rows. */
export function ResultNotices({
  local: { query, result },
  sections,
  remoteOtherFieldIds,
}: ResultNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { getFieldName } = useCatalogueNames();
  const { selectAllFields } = useFieldFilter();
  if (!("otherFieldIds" in result)) return null;

  const otherFieldIds = [...new Set([...result.otherFieldIds, ...remoteOtherFieldIds])];
  const hasHeadwordMatch =
    otherFieldIds.length > 0 || sections.some(({ kind }) => kind === "dictionary");
  const isUnmatchedPhrase =
    result.queryType === "plain" && !hasHeadwordMatch && listWords(query).length > 1;
  const isUnmatchedChinese = otherFieldIds.length === 0 && sections[0]?.kind === "nearCandidates";
  return (
    <View style={styles.notices}>
      <CorruptPackNotice failedDictionaryIds={result.failedDictionaryIds} />
      {otherFieldIds.length > 0 && (
        <Banner
          icon="filter-outline"
          message={t("search.otherFields.message")}
          detail={otherFieldIds.map(getFieldName).join(t("search.listSeparator"))}
          action={{ label: t("search.otherFields.show"), onPress: selectAllFields }}
        />
      )}
      {result.queryType === "wildcard" && result.isCapped && (
        <Banner
          icon="information-outline"
          message={t("search.wildcard.capped", { limit: MAX_WILDCARD_RESULTS })}
          detail={t("search.narrowHint")}
        />
      )}
      {(isUnmatchedPhrase || isUnmatchedChinese) && (
        <Banner
          icon="translate"
          message={t("search.unmatchedPhrase")}
          action={{ label: t("search.translate"), onPress: () => sendTextTo("translate", query) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.cardGap },
});
