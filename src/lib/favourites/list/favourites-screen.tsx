import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { ListCardItem } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { Text } from "@/src/lib/components/text";
import { parseEntryId } from "@/src/lib/dictionary/entry-id";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";
import { returnToTab } from "@/src/lib/study/navigation";
import { spacing } from "@/src/lib/theme/metrics";
import type { Favourite } from "@/src/lib/user-data/records";

import { openWordListImport } from "../navigation";
import { sortFavourites } from "../sort-favourites";
import { toggleMember } from "../toggle-member";
import { useFavourites, useSortOrder } from "../use-favourites";
import { FavouriteRow } from "./favourite-row";
import { FavouritesBar } from "./favourites-bar";
import { SelectionBar, SelectionDock } from "./selection-controls";

// In screen heights. Each mounted row holds gesture handlers and animated values.
const RENDER_WINDOW_SIZE = 7;

export function FavouritesScreen(): ReactElement {
  const unsortedFavourites = useFavourites();
  const [sortOrder] = useSortOrder();
  const favourites = useMemo(
    () => sortFavourites(unsortedFavourites, sortOrder),
    [unsortedFavourites, sortOrder],
  );
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selection = selectedIds && favourites.filter(({ id }) => selectedIds.has(id));
  const exitSelection = (): void => setSelectedIds(null);
  const toggleSelected = useCallback(
    (id: string) => setSelectedIds((ids) => toggleMember(ids ?? new Set(), id)),
    [],
  );

  return (
    <Screen>
      {selection ? (
        <SelectionBar
          favourites={favourites}
          selectedCount={selection.length}
          onSelect={setSelectedIds}
          onExit={exitSelection}
        />
      ) : (
        <FavouritesBar favourites={favourites} onStartSelection={() => setSelectedIds(new Set())} />
      )}
      {favourites.length === 0 ? (
        <NoFavourites />
      ) : (
        <FlatList
          // The key scrolls back to the top when the order changes.
          key={sortOrder}
          data={favourites}
          extraData={selectedIds}
          windowSize={RENDER_WINDOW_SIZE}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<ListHeader favourites={favourites} />}
          renderItem={({ item, index }) => (
            <ListCardItem isFirst={index === 0} isLast={index === favourites.length - 1}>
              <FavouriteRow
                favourite={item}
                isSelected={selectedIds?.has(item.id)}
                onToggleSelected={toggleSelected}
              />
            </ListCardItem>
          )}
        />
      )}
      {selection && <SelectionDock selection={selection} onExit={exitSelection} />}
    </Screen>
  );
}

function ListHeader({ favourites }: { favourites: readonly Favourite[] }): ReactElement {
  const { t } = useTranslation();
  const [sortOrder] = useSortOrder();
  const dictionaryIds = useMemo(
    () => [
      ...new Set(favourites.flatMap(({ entryId }) => parseEntryId(entryId)?.dictionaryId ?? [])),
    ],
    [favourites],
  );
  return (
    <View style={styles.header}>
      <MissingPacksBanner dictionaryIds={dictionaryIds} message={t("favourites.missingPacks")} />
      <SectionHeading title={t(`favourites.order.${sortOrder}`)}>
        <Text variant="caption" color="secondaryText">
          {t("books.wordCount", { count: favourites.length })}
        </Text>
      </SectionHeading>
    </View>
  );
}

function NoFavourites(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState title={t("favourites.emptyTitle")} message={t("favourites.emptyMessage")}>
        <Button label={t("favourites.lookUp")} onPress={() => returnToTab("/")} />
        <Button variant="text" label={t("favourites.import.title")} onPress={openWordListImport} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
});
