import { useQuery } from "@tanstack/react-query";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatGloss } from "@/src/lib/books/format-gloss";
import { CheckboxRow } from "@/src/lib/components/checkbox-row";
import { ListRow } from "@/src/lib/components/list-row";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { openEntry } from "@/src/lib/lookup/navigation";
import { TappableText, WordTapContext } from "@/src/lib/lookup/tappable-text";
import { useInstalledPacks } from "@/src/lib/packs/use-packs";
import { useColors } from "@/src/lib/theme/theme";
import type { Favourite } from "@/src/lib/user-data/records";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { findFavouriteEntries } from "../favourite-entries";
import { deleteWithUndo } from "../undoable-edits";
import { RowMenuButton } from "./row-menu-button";
import { SwipeToDelete } from "./swipe-to-delete";

interface FavouriteRowProps {
  favourite: Favourite;
  /** Undefined unless the list is in selection mode. */
  isSelected: boolean | undefined;
  onToggleSelected: (id: string) => void;
}

export const FavouriteRow = memo(function FavouriteRow({
  favourite,
  isSelected,
  onToggleSelected,
}: FavouriteRowProps): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const entry = useFavouriteEntry(favourite);
  const { id, headword } = favourite;
  const subtitle = entry === null ? t("favourites.missingGloss") : describeEntry(entry);
  const sentence = <Sentence favourite={favourite} entry={entry ?? undefined} />;
  const toggleSelected = (): void => onToggleSelected(id);

  return (
    <SwipeToDelete
      isEnabled={isSelected === undefined}
      onDelete={() => deleteWithUndo(userData, [favourite])}
    >
      {isSelected === undefined ? (
        <>
          <View style={styles.row}>
            <View style={styles.word}>
              <ListRow
                title={headword}
                subtitle={subtitle}
                trailing={null}
                onPress={() => openEntry(headword, entry?.fieldId)}
                onLongPress={toggleSelected}
              />
            </View>
            <RowMenuButton favourite={favourite} />
          </View>
          {sentence}
        </>
      ) : (
        <WordTapContext value={toggleSelected}>
          <CheckboxRow
            title={headword}
            subtitle={subtitle}
            isChecked={isSelected}
            onPress={toggleSelected}
          />
          {sentence}
        </WordTapContext>
      )}
    </SwipeToDelete>
  );
});

function Sentence({
  favourite,
  entry,
}: {
  favourite: Favourite;
  entry?: Entry;
}): ReactElement | null {
  const borderColor = useColors().accentMuted;
  if (!favourite.sentence) return null;
  return (
    <View style={[styles.sentence, { borderColor }]}>
      <TappableText
        text={favourite.sentence}
        highlight={entry ?? favourite}
        subject={entry}
        variant="label"
        color="secondaryText"
      />
    </View>
  );
}

/** Undefined while loading, and null if no installed pack has the headword. */
function useFavouriteEntry({ headword, entryId }: Favourite): Entry | null | undefined {
  const { packs, packsKey } = useInstalledPacks();
  return useQuery({
    queryKey: ["favourite-entry", entryId, packsKey],
    queryFn: () => findFavouriteEntries(packs, [{ headword, entryId }]),
    staleTime: Infinity,
  }).data?.[0];
}

function describeEntry(entry: Entry | undefined): string {
  // A blank line keeps the row's height while its entry loads.
  return entry ? formatGloss(summarizeEntry(entry)) : " ";
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  word: { flex: 1 },
  sentence: { marginBottom: 12, paddingLeft: 10, borderLeftWidth: 2 },
});
