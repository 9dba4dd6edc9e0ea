import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { saveWithRetryToast } from "@/src/lib/components/toast";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { useRecord, useUserData } from "@/src/lib/user-data/use-user-data";

import { addFavourites, buildFavouriteId } from "./favourite-edits";
import { deleteWithUndo } from "./undoable-edits";

interface FavouriteButtonProps {
  entry: Pick<Entry, "id" | "headword">;
  /** The sentence in which the word was tapped. */
  sentence?: string | null;
}

/** The star. It is filled for a favourite headword, whichever of its entries was saved. */
export function FavouriteButton({ entry, sentence }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const word = { headword: entry.headword, entryId: entry.id };
  const favourite = useRecord(userData.favourites, buildFavouriteId(word.headword));

  return favourite && !favourite.deleted ? (
    <IconButton
      icon="star"
      color="accent"
      label={t("favourites.remove")}
      onPress={() => deleteWithUndo(userData, [favourite])}
    />
  ) : (
    <IconButton
      icon="star-outline"
      label={t("favourites.add")}
      onPress={() => saveWithRetryToast(() => addFavourites(userData, [word], sentence))}
    />
  );
}
