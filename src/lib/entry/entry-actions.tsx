import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { FavouriteButton } from "@/src/lib/favourites/favourite-button";
import { AddToPlanSheet } from "@/src/lib/study/add-to-plan-sheet";

/** The star and "add to plan" buttons of the top bar. */
export function EntryActions({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  return (
    <>
      <FavouriteButton entry={entry} />
      <IconButton
        icon="playlist-plus"
        label={t("favourites.addToPlan")}
        onPress={() => setIsChoosingPlan(true)}
      />
      {isChoosingPlan && (
        <AddToPlanSheet
          words={[{ headword: entry.headword, entryId: entry.id }]}
          onClose={() => setIsChoosingPlan(false)}
        />
      )}
    </>
  );
}
