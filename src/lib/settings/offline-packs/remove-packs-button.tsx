import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { IconButton } from "@/src/lib/components/icon-button";
import { usePackManager, usePackState } from "@/src/lib/packs/use-packs";
import { useDependentPlanTitles } from "@/src/lib/study/plans/use-plans";

interface RemovePacksProps {
  /** The field or dictionary. */
  name: string;
  dictionaryIds: readonly string[];
}

/** Hidden while none of `dictionaryIds` has a file on the device. */
export function RemovePacksButton({ name, dictionaryIds }: RemovePacksProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasFiles = usePackState(({ installed, downloads }) =>
    dictionaryIds.some((id) => installed.has(id) || downloads.has(id)),
  );
  return (
    <>
      {hasFiles && (
        <IconButton
          icon="trash-can-outline"
          iconSize={22}
          color="secondaryText"
          label={`${t("packs.action.remove")} ${name}`}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <RemovePacksDialog
          name={name}
          dictionaryIds={dictionaryIds}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RemovePacksDialog({
  name,
  dictionaryIds,
  onClose,
}: RemovePacksProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const packManager = usePackManager();
  const planTitles = useDependentPlanTitles(dictionaryIds);
  const message =
    planTitles.length > 0
      ? t("packs.remove.planWarning", {
          count: planTitles.length,
          plans: planTitles.join(t("packs.remove.planSeparator")),
        })
      : t("packs.remove.message");
  return (
    <ConfirmDialog
      title={t("packs.remove.title", { name })}
      message={message}
      confirmLabel={t("packs.action.remove")}
      isDestructive
      onConfirm={() => packManager.removePacks(dictionaryIds)}
      onClose={onClose}
    />
  );
}
