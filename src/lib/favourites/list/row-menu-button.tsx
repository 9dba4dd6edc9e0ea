import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { OptionSheet, type SheetOption } from "@/src/lib/components/option-sheet";
import { AddToPlanSheet } from "@/src/lib/study/add-to-plan-sheet";
import type { Favourite } from "@/src/lib/user-data/records";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { deleteWithUndo, removeSentenceWithUndo } from "../undoable-edits";

export function RowMenuButton({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const [openSheet, setOpenSheet] = useState<"menu" | "plans" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const planOption: SheetOption = {
    label: t("favourites.addToPlan"),
    icon: "playlist-plus",
    onSelect: () => setOpenSheet("plans"),
  };
  const sentenceOption: SheetOption = {
    label: t("favourites.removeSentence"),
    icon: "text-box-remove-outline",
    onSelect: () => removeSentenceWithUndo(userData, favourite),
  };
  const deleteOption: SheetOption = {
    label: t("favourites.remove"),
    icon: "trash-can-outline",
    isDestructive: true,
    onSelect: () => deleteWithUndo(userData, [favourite]),
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        iconSize={22}
        color="secondaryText"
        label={t("favourites.rowMenu", { headword: favourite.headword })}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <OptionSheet
          title={favourite.headword}
          options={[planOption, ...(favourite.sentence ? [sentenceOption] : []), deleteOption]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "plans" && <AddToPlanSheet words={[favourite]} onClose={closeSheet} />}
    </>
  );
}
