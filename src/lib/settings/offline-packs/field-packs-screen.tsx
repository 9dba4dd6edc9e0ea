import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { ListCard } from "@/src/lib/components/card";
import { FieldTile } from "@/src/lib/components/field-tile";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { describeFieldPacks, useFieldPacks } from "@/src/lib/packs/use-field-packs";
import { spacing } from "@/src/lib/theme/metrics";

import { DictionaryCard } from "./dictionary-card";
import { NoPacksState } from "./no-packs-state";
import { PackRow } from "./pack-row";
import { RemovePacksButton } from "./remove-packs-button";

export function FieldPacksScreen({ fieldId }: { fieldId: string }): ReactElement {
  const { t } = useTranslation();
  const field = useFieldPacks().find(({ id }) => id === fieldId);
  return (
    <Screen>
      <TopBar title={field?.name ?? t("packs.title")}>
        {field && (
          <RemovePacksButton
            name={field.name}
            dictionaryIds={field.dictionaries.map(({ id }) => id)}
          />
        )}
      </TopBar>
      {field ? (
        <FlatList
          data={field.dictionaries}
          renderItem={({ item }) => <DictionaryCard dictionary={item} />}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <ListCard>
              <PackRow
                title={t("packs.wholeField")}
                subtitle={describeFieldPacks(field, t)}
                dictionaries={field.dictionaries}
                leading={<FieldTile fieldId={field.id} />}
              />
            </ListCard>
          }
        />
      ) : (
        <ScreenScrollView>
          <NoPacksState />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap, padding: spacing.gutter, paddingTop: 0 },
});
