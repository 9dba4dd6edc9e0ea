import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { Button } from "@/src/lib/components/button";
import { ListCardItem } from "@/src/lib/components/card";
import { FieldHeading, SectionHeading } from "@/src/lib/components/section-heading";
import { Text } from "@/src/lib/components/text";
import { MAX_COUNTED_MATCHES } from "@/src/lib/dictionary/completions";
import { MAX_DICTIONARY_ROWS } from "@/src/lib/dictionary/search-packs";

import type { DictionarySection, ResultSection } from "./sections";

export function SectionHeader({ section }: { section: ResultSection }): ReactElement {
  const { t } = useTranslation();
  const { getDictionaryTitle } = useCatalogueNames();

  function getGroupDetail({ isInstalled, totalCount }: DictionarySection): string {
    if (!isInstalled) return t("search.group.online");
    return totalCount > MAX_COUNTED_MATCHES
      ? t("search.group.countAbove", { limit: MAX_COUNTED_MATCHES })
      : t("search.group.count", { count: totalCount });
  }

  return (
    <View style={styles.header}>
      {section.kind === "dictionary" ? (
        <FieldHeading
          fieldId={section.fieldId}
          title={getDictionaryTitle(section.dictionaryId)}
          detail={getGroupDetail(section)}
        />
      ) : (
        <SectionHeading title={t(`search.sections.${section.kind}`)} />
      )}
    </View>
  );
}

interface ShowAllFooterProps {
  section: DictionarySection;
  onPress: () => void;
}

/** The last row of a dictionary that has more matches than it lists. */
export function ShowAllFooter({ section, onPress }: ShowAllFooterProps): ReactElement {
  const { t } = useTranslation();
  const label =
    section.totalCount > MAX_COUNTED_MATCHES
      ? t("search.group.showMore")
      : t("search.group.showAll", { total: section.totalCount });
  return (
    <ListCardItem isFirst={false} isLast>
      {section.rows.length < MAX_DICTIONARY_ROWS ? (
        <Button variant="text" isCompact label={label} onPress={onPress} />
      ) : (
        <Text variant="caption" color="secondaryText" isCentered style={styles.hint}>
          {t("search.narrowHint")}
        </Text>
      )}
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 8 },
  hint: { paddingVertical: 12 },
});
