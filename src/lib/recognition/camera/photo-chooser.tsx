import { useMutation } from "@tanstack/react-query";
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { showErrorToast, showToast } from "@/src/lib/components/toast";

import { useCameraPermission } from "../use-permission";
import { loadPhoto, type Photo } from "./photo";

/** Offers the camera and the photo library. The system's library picker needs no permission. */
export function PhotoChooser({ onChoose }: { onChoose: (photo: Photo) => void }): ReactElement {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const loading = useMutation({
    mutationFn: async ({ assets }: ImagePickerResult) => {
      if (assets?.[0]) onChoose(await loadPhoto(assets[0].uri));
    },
    onError: () => showToast(t("recognition.camera.unreadablePhoto")),
  });
  const library = useMutation({
    mutationFn: async () => loading.mutate(await launchImageLibraryAsync()),
    onError: (error) => showErrorToast(error),
  });
  const camera = useMutation({
    mutationFn: async () => {
      const { status } = await permission.requestPermission();
      if (status === "granted") loading.mutate(await launchCameraAsync());
    },
  });

  const isRefused = permission.status === "denied";
  const isCameraUnavailable = isRefused || camera.isError;
  const libraryButton = (
    <Button
      variant={isCameraUnavailable ? "filled" : "tonal"}
      icon="image-outline"
      label={t("recognition.camera.pickPhoto")}
      isPending={loading.isPending}
      onPress={() => library.mutate()}
    />
  );

  if (isCameraUnavailable) {
    const retryAction = { label: t("common.retry"), onPress: () => camera.mutate() };
    return (
      <EmptyState
        mood="sad"
        title={t("recognition.camera.unavailableTitle")}
        message={t("recognition.camera.unavailableMessage")}
      >
        {libraryButton}
        <Button variant="text" {...(isRefused ? permission.allowAction : retryAction)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={t("recognition.camera.introTitle")}
      message={t("recognition.camera.introMessage")}
    >
      <View style={styles.buttons}>
        <Button
          icon="camera-outline"
          label={t("recognition.camera.takePhoto")}
          disabled={loading.isPending}
          onPress={() => camera.mutate()}
        />
        {libraryButton}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { minWidth: 220, gap: 10 },
});
