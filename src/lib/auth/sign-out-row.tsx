import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { usePendingCount } from "@/src/lib/user-data/use-user-data";

import { useSession, useSessionState } from "./use-session";

/** Tries to send pending changes, and then asks for confirmation. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { account, syncScheduler } = useSessionState();
  const pendingCount = usePendingCount();
  const finalSync = useMutation({
    mutationFn: async () => {
      if (pendingCount > 0) await syncScheduler?.requestSync();
    },
  });

  function getWarning(): string | null {
    if (account?.isDeleted) return t("auth.signOut.deletedMessage");
    return pendingCount > 0 ? t("auth.signOut.unsentMessage", { count: pendingCount }) : null;
  }

  const warning = getWarning();
  return (
    <>
      <ListRow
        title={finalSync.isPending ? t("sync.status.syncing") : t("auth.signOut.action")}
        leading={<Icon name="logout" color="secondaryText" />}
        trailing={null}
        disabled={finalSync.isPending}
        onPress={() => finalSync.mutate()}
      />
      {finalSync.isSuccess && (
        <ConfirmDialog
          title={t("auth.signOut.title")}
          message={warning ?? t("auth.signOut.message")}
          confirmLabel={t(warning ? "auth.signOut.destructiveAction" : "auth.signOut.action")}
          isDestructive={warning !== null}
          onConfirm={() => session.signOut()}
          onClose={finalSync.reset}
        />
      )}
    </>
  );
}
