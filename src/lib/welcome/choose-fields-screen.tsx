import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { isApiError } from "@/src/lib/api/api-error";
import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { saveWithRetryToast } from "@/src/lib/components/toast";
import { TopBar } from "@/src/lib/components/top-bar";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { formatSize } from "@/src/lib/packs/format-size";
import { sumPackSizes } from "@/src/lib/packs/pack-summary";
import { useFieldPacks } from "@/src/lib/packs/use-field-packs";
import { usePackManager } from "@/src/lib/packs/use-packs";
import { useDeviceSettings } from "@/src/lib/settings/device-settings";
import { useSaveInitialPreference } from "@/src/lib/user-data/use-preferences";

import { ActionDock } from "./action-dock";
import { FieldChecklist } from "./field-checklist";
import { selectFirstDownloads } from "./first-run-fields";

export function ChooseFieldsScreen(): ReactElement {
  const { t } = useTranslation();
  const fields = useFieldPacks();
  const isOnline = useIsOnline();
  const [chosenFieldIds, setChosenFieldIds] = useState<string[]>([]);
  const completeFirstRun = useCompleteFirstRun(chosenFieldIds);
  const downloads = selectFirstDownloads(fields, chosenFieldIds);
  const size = formatSize(sumPackSizes(downloads));

  function toggleField(fieldId: string): void {
    setChosenFieldIds((ids) =>
      ids.includes(fieldId) ? ids.filter((id) => id !== fieldId) : [...ids, fieldId],
    );
  }

  return (
    <Screen>
      <TopBar title={t("welcome.fields.title")} />
      <ScreenScrollView>
        {fields.length > 0 ? (
          <FieldChecklist fields={fields} chosenFieldIds={chosenFieldIds} onToggle={toggleField} />
        ) : (
          <NoFieldsState />
        )}
      </ScreenScrollView>
      <ActionDock>
        {downloads.length > 0 && (
          <Button
            label={isOnline ? t("welcome.fields.download", { size }) : t("common.errors.offline")}
            disabled={!isOnline}
            onPress={() => completeFirstRun(downloads)}
          />
        )}
        <Button
          variant="text"
          label={t("welcome.fields.later")}
          onPress={() => completeFirstRun([])}
        />
      </ActionDock>
    </Screen>
  );
}

/** Saving `hasCompletedFirstRun` makes the root layout replace the first-run screens with Home. */
function useCompleteFirstRun(chosenFieldIds: string[]): (downloads: readonly Dictionary[]) => void {
  const packManager = usePackManager();
  const saveInitialPreference = useSaveInitialPreference();
  const { saveSettings } = useDeviceSettings();
  return (downloads) =>
    saveWithRetryToast(async () => {
      // An empty order would sync, and replace the first-run choice of the next phone.
      if (chosenFieldIds.length > 0) {
        await saveInitialPreference({ name: "fieldOrder", value: chosenFieldIds });
      }
      await saveSettings({ hasCompletedFirstRun: true });
      void packManager.downloadPacks(downloads);
    });
}

function NoFieldsState(): ReactElement {
  const { t } = useTranslation();
  const { value, error, refresh } = useCatalogue();
  if (!value && !error) return <LoadingState rowCount={8} />;

  const isOffline = isApiError(error, "offline");
  return (
    <EmptyState
      mood="sad"
      title={t(isOffline ? "common.errors.offline" : "common.errors.loadFailed")}
      message={t(isOffline ? "welcome.fields.offline" : "welcome.fields.unavailable")}
    >
      <Button label={t("common.retry")} onPress={refresh} />
    </EmptyState>
  );
}
