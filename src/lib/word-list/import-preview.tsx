import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { ButtonDock } from "@/src/lib/components/button-dock";
import { CancelBar } from "@/src/lib/components/cancel-bar";
import { Screen } from "@/src/lib/components/screen";
import { saveWithRetryToast, showToast } from "@/src/lib/components/toast";
import { addFavourites } from "@/src/lib/favourites/favourite-edits";
import { toggleMember } from "@/src/lib/favourites/toggle-member";
import { AddToPlanSheet } from "@/src/lib/study/add-to-plan-sheet";
import { returnToTab } from "@/src/lib/study/navigation";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import type { MatchResult } from "./match-word-list";
import { PreviewList } from "./preview-list";

interface ImportPreviewProps {
  result: MatchResult;
  onEdit: () => void;
  onImported: () => void;
}

/** Shows what was and was not found, and saves the checked words as favourites or into a plan. */
export function ImportPreview({ result, onEdit, onImported }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  const [excludedHeadwords, setExcludedHeadwords] = useState<ReadonlySet<string>>(new Set());
  const words = result.foundWords.filter(({ headword }) => !excludedHeadwords.has(headword));
  const toggleExcluded = useCallback(
    (headword: string) => setExcludedHeadwords((headwords) => toggleMember(headwords, headword)),
    [],
  );
  const { mutateAsync, isPending } = useMutation({
    mutationFn: () => addFavourites(userData, words),
  });

  async function saveFavourites(): Promise<void> {
    // Unlike the code after it, onSuccess does not run once the user has left the screen.
    const count = await mutateAsync(undefined, { onSuccess: showFavourites });
    const existingCount = words.length - count;
    showToast(
      existingCount === 0
        ? t("favourites.import.added", { count })
        : t("favourites.import.partlyAdded", { addedCount: count, existingCount }),
    );
  }

  function showFavourites(): void {
    onImported();
    router.dismissTo("/favourites");
  }

  function showPlans(): void {
    onImported();
    returnToTab("/study");
  }

  function openPacks(): void {
    // A download makes this preview stale.
    onEdit();
    router.navigate("/packs");
  }

  return (
    <Screen>
      <CancelBar title={t("favourites.import.preview")} onCancel={onEdit} />
      <PreviewList
        result={result}
        excludedHeadwords={excludedHeadwords}
        onToggle={toggleExcluded}
        onOpenPacks={openPacks}
      />
      <ButtonDock>
        <Button
          variant="text"
          label={t("favourites.addToPlan")}
          disabled={words.length === 0 || isPending}
          onPress={() => setIsChoosingPlan(true)}
        />
        <Button
          label={t("favourites.add")}
          disabled={words.length === 0}
          isPending={isPending}
          onPress={() => saveWithRetryToast(saveFavourites)}
        />
      </ButtonDock>
      {isChoosingPlan && (
        <AddToPlanSheet
          words={words}
          onAdded={showPlans}
          onClose={() => setIsChoosingPlan(false)}
        />
      )}
    </Screen>
  );
}
