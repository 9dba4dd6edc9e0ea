import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/src/lib/components/icon-button";
import { showToast } from "@/src/lib/components/toast";

import { useMicrophonePermission } from "./use-permission";

const ICON_SIZE = 24;

/** The camera, microphone and pen buttons of the search box. */
export function InputButtons(): ReactElement {
  const { t } = useTranslation();
  const microphone = useMicrophonePermission();
  return (
    <>
      <IconButton
        icon="camera-outline"
        iconSize={ICON_SIZE}
        label={t("recognition.camera.open")}
        onPress={() => router.navigate("/camera")}
      />
      {microphone.status === "denied" ? (
        <IconButton
          icon="microphone-off"
          iconSize={ICON_SIZE}
          color="secondaryText"
          label={t("recognition.voice.disabled")}
          onPress={() => showToast(t("recognition.voice.refusedMessage"), microphone.allowAction)}
        />
      ) : (
        <IconButton
          icon="microphone-outline"
          iconSize={ICON_SIZE}
          label={t("recognition.voice.open")}
          onPress={() => router.navigate("/voice")}
        />
      )}
      <IconButton
        icon="draw"
        iconSize={ICON_SIZE}
        label={t("recognition.handwriting.open")}
        onPress={() => router.navigate("/handwriting")}
      />
    </>
  );
}
