import { saveWithRetryToast, showToast } from "@/src/lib/components/toast";
import { i18n } from "@/src/lib/i18n/i18n";
import type { Favourite } from "@/src/lib/user-data/records";
import type { UserData } from "@/src/lib/user-data/user-data";

import { deleteFavourites, removeSentence, restoreFavourites } from "./favourite-edits";

export function deleteWithUndo(userData: UserData, favourites: readonly Favourite[]): void {
  const message =
    favourites.length === 1
      ? i18n.t("favourites.removedWord", { headword: favourites[0]?.headword })
      : i18n.t("favourites.removed", { count: favourites.length });
  saveWithRetryToast(async () => {
    await deleteFavourites(userData, favourites);
    showUndoToast(message, () => restoreFavourites(userData, favourites));
  });
}

export function removeSentenceWithUndo(userData: UserData, favourite: Favourite): void {
  saveWithRetryToast(async () => {
    await removeSentence(userData, favourite);
    showUndoToast(i18n.t("favourites.sentenceRemoved"), () =>
      restoreFavourites(userData, [favourite]),
    );
  });
}

function showUndoToast(message: string, undoEdit: () => Promise<void>): void {
  showToast(message, { label: i18n.t("common.undo"), onPress: () => saveWithRetryToast(undoEdit) });
}
