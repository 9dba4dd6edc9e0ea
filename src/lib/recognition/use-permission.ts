import { useQuery, useQueryClient } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";

import { runInBackground } from "@/src/lib/log/log";
import type { Permission, PermissionSource } from "@/src/lib/platform/permission";
import { useServices } from "@/src/lib/platform/services";

export interface PermissionState {
  /** Undefined until the system has answered. */
  status: Permission["status"] | undefined;
  requestPermission: () => Promise<Permission>;
  /** Reverses a refusal: prompts again if the system allows it, or opens the system settings. */
  allowAction: { label: string; onPress: () => void };
}

function usePermission(name: string, source: PermissionSource): PermissionState {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryKey = ["permission", name];
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => source.getPermission(),
    // The user may have changed it in the system settings.
    refetchOnWindowFocus: "always",
  });

  async function requestPermission(): Promise<Permission> {
    const answer = await source.requestPermission();
    queryClient.setQueryData(queryKey, answer);
    return answer;
  }

  const allowAction = permission?.canAskAgain
    ? {
        label: t("recognition.allow"),
        onPress: () => runInBackground("request permission", requestPermission()),
      }
    : {
        label: t("common.openSystemSettings"),
        onPress: () => runInBackground("open settings", openSettings()),
      };
  return { status: permission?.status, requestPermission, allowAction };
}

export function useCameraPermission(): PermissionState {
  return usePermission("camera", useServices().cameraPermission);
}

export function useMicrophonePermission(): PermissionState {
  return usePermission("microphone", useServices().audioRecorder);
}
