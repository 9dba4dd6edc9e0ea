import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ButtonDock } from "@/src/lib/components/button-dock";
import { CancelBar } from "@/src/lib/components/cancel-bar";
import { AddToPlanSheet } from "@/src/lib/study/add-to-plan-sheet";
import type { Favourite } from "@/src/lib/user-data/records";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { deleteWithUndo } from "../undoable-edits";

interface SelectionBarProps {
  favourites: readonly Favourite[];
  selectedCount: number;
  onSelect: (ids: ReadonlySet<string>) => void;
  onExit: () => void;
}

export function SelectionBar({
  favourites,
  selectedCount,
  onSelect,
  onExit,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const isAllSelected = selectedCount === favourites.length;
  return (
    <CancelBar title={t("favourites.selected", { selectedCount })} onCancel={onExit}>
      <Button
        variant="text"
        isCompact
        label={t(isAllSelected ? "favourites.selectNone" : "favourites.selectAll")}
        onPress={() => onSelect(new Set(isAllSelected ? [] : favourites.map(({ id }) => id)))}
      />
    </CancelBar>
  );
}

interface SelectionDockProps {
  selection: readonly Favourite[];
  onExit: () => void;
}

export function SelectionDock({ selection, onExit }: SelectionDockProps): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  const isEmpty = selection.length === 0;

  function deleteSelection(): void {
    deleteWithUndo(userData, selection);
    onExit();
  }

  return (
    <>
      <ButtonDock>
        <Button
          variant="destructive"
          label={t("common.delete")}
          disabled={isEmpty}
          onPress={deleteSelection}
        />
        <Button
          label={t("favourites.addToPlan")}
          disabled={isEmpty}
          onPress={() => setIsChoosingPlan(true)}
        />
      </ButtonDock>
      {isChoosingPlan && (
        <AddToPlanSheet
          words={selection}
          onAdded={onExit}
          onClose={() => setIsChoosingPlan(false)}
        />
      )}
    </>
  );
}
