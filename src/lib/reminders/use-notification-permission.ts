import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { NotificationPermission } from "@/src/lib/platform/notifications";
import { useServices } from "@/src/lib/platform/services";

export interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ["notification-permission"],
    queryFn: () => notifications.getPermission(),
    // The user may have changed it in the system settings.
    refetchOnWindowFocus: "always",
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(t("reminders.channelName")),
    onSuccess: () => refetch(),
  });
  return { permission: data, requestPermission: mutate };
}
