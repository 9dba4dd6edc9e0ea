import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCatalogueNames } from "@/src/lib/catalogue/use-catalogue";
import { ListCard } from "@/src/lib/components/card";
import { FieldTile } from "@/src/lib/components/field-tile";
import { Icon } from "@/src/lib/components/icon";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { TopBar } from "@/src/lib/components/top-bar";
import { Touchable } from "@/src/lib/components/touchable";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";
import { useMergedEntry } from "@/src/lib/lookup/use-entries";
import { useFieldAppearance } from "@/src/lib/theme/field-appearance";

import { type FieldGroup, groupByField, summarizeField } from "./field-groups";
import { MissingEntryState } from "./missing-entry-state";

// A field with more dictionaries than this shows their count instead.
const MAX_TITLE_COUNT = 2;

/** A headword's meanings in all fields at a glance. */
export function CompareScreen({ headword }: { headword: string }): ReactElement {
  const { t } = useTranslation();
  const { entry, ...loadState } = useMergedEntry(headword);
  return (
    <Screen>
      <TopBar title={t("entry.compareTitle", { headword })} />
      <ScreenScrollView>
        {entry ? (
          <>
            <ListCard>
              {groupByField(entry.entries).map((group) => (
                <FieldRow key={group.fieldId} headword={entry.headword} group={group} />
              ))}
            </ListCard>
            <MissingPacksBanner
              dictionaryIds={entry.entries.map(({ dictionaryId }) => dictionaryId)}
            />
          </>
        ) : (
          <MissingEntryState headword={headword} loadState={loadState} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function FieldRow({ headword, group }: { headword: string; group: FieldGroup }): ReactElement {
  const { fieldId, entries } = group;
  const { t } = useTranslation();
  const { getFieldName, getDictionaryTitle } = useCatalogueNames();
  const { color } = useFieldAppearance(fieldId);
  const titles = entries.map(({ dictionaryId }) => getDictionaryTitle(dictionaryId));
  return (
    <Touchable
      onPress={() => router.dismissTo({ pathname: "/entry", params: { headword, fieldId } })}
      style={styles.row}
    >
      <FieldTile fieldId={fieldId} />
      <View style={styles.meanings}>
        <Text variant="caption" style={{ color }}>
          {getFieldName(fieldId)}
        </Text>
        <Text variant="gloss">{summarizeField(group)}</Text>
        <Text variant="caption" color="secondaryText">
          {titles.length > MAX_TITLE_COUNT
            ? t("entry.dictionaryCount", { count: titles.length })
            : titles.join(" · ")}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 11 },
  meanings: { flex: 1, gap: 1 },
});
