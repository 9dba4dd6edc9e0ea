import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { IconButton } from "@/src/lib/components/icon-button";
import { OptionSheet, type SheetOption } from "@/src/lib/components/option-sheet";
import { saveWithRetryToast } from "@/src/lib/components/toast";
import type { Plan } from "@/src/lib/user-data/records";
import { useUserData } from "@/src/lib/user-data/use-user-data";

import { openPlanEditor } from "../navigation";
import { updatePlan } from "../plans/plan-edits";

/** The button that edits, pauses or deletes a plan. */
export function PlanMenu({ plan, title }: { plan: Plan; title: string }): ReactElement {
  const { t } = useTranslation();
  const userData = useUserData();
  const [overlay, setOverlay] = useState<"menu" | "deletion" | null>(null);
  const closeOverlay = () => setOverlay(null);
  const isPaused = plan.status === "paused";

  const options: SheetOption[] = [
    {
      label: t("study.plan.edit"),
      icon: "pencil-outline",
      onSelect: () => openPlanEditor(plan.id),
    },
    {
      label: t(isPaused ? "study.plan.resume" : "study.plan.pause"),
      icon: isPaused ? "play-circle-outline" : "pause-circle-outline",
      onSelect: () =>
        saveWithRetryToast(() =>
          updatePlan(userData, plan.id, { status: isPaused ? "active" : "paused" }),
        ),
    },
    {
      label: t("study.plan.delete"),
      icon: "trash-can-outline",
      isDestructive: true,
      onSelect: () => setOverlay("deletion"),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        iconSize={24}
        label={t("study.plan.actions", { title })}
        onPress={() => setOverlay("menu")}
      />
      {overlay === "menu" && <OptionSheet title={title} options={options} onClose={closeOverlay} />}
      {overlay === "deletion" && (
        <ConfirmDialog
          title={t("study.plan.deleteTitle", { title })}
          message={t("study.plan.deleteMessage")}
          confirmLabel={t("common.delete")}
          isDestructive
          onConfirm={() => updatePlan(userData, plan.id, { deleted: true })}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
