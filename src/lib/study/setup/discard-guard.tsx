import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";

/** Asks before the screen closes with unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        title={t("study.plan.discardTitle")}
        message={t("study.plan.discardMessage")}
        confirmLabel={t("study.plan.discard")}
        isDestructive
        onConfirm={async () => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
