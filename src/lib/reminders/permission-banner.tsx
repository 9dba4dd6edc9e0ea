import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/src/lib/components/banner";
import { runInBackground } from "@/src/lib/log/log";
import { useServices } from "@/src/lib/platform/services";

import { useNotificationPermission } from "./use-notification-permission";

/** Explains that reminders are skipped without the permission. Renders nothing with it. */
export function ReminderPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission.granted) return null;

  const action = permission.canAskAgain
    ? { label: t("reminders.turnOn"), onPress: () => requestPermission() }
    : {
        label: t("common.openSystemSettings"),
        onPress: () => runInBackground("open settings", notifications.openSystemSettings()),
      };
  return (
    <Banner
      icon="bell-off-outline"
      tone="warning"
      message={t("reminders.off")}
      detail={t("reminders.offHint")}
      action={action}
    />
  );
}
