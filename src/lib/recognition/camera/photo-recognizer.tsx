import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useApi } from "@/src/lib/api/use-api";
import { BackButtonListener } from "@/src/lib/components/back-button-listener";
import { Banner } from "@/src/lib/components/banner";
import { OfflineBanner } from "@/src/lib/components/offline-banner";
import { RoundButton } from "@/src/lib/components/round-button";
import { Text } from "@/src/lib/components/text";
import { useRetryableRequest } from "@/src/lib/components/use-retryable-request";
import { useServices } from "@/src/lib/platform/services";
import { spacing } from "@/src/lib/theme/metrics";

import { RecognizeButtonRow } from "../recognize-button-row";
import { recognizeImage } from "../requests";
import { useTemporaryFiles } from "../use-temporary-files";
import { type Crop, EDGE_HIT_SLOP, FULL_CROP } from "./crop";
import { CropOverlay } from "./crop-overlay";
import { cropPhoto, type Photo } from "./photo";
import { PhotoFrame } from "./photo-frame";
import { PhotoResult } from "./photo-result";

interface PhotoRecognizerProps {
  photo: Photo;
  onDiscard: () => void;
}

/** Lets the user crop `photo`, and then shows its text. */
export function PhotoRecognizer({ photo, onDiscard }: PhotoRecognizerProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { apiConnection } = useServices();
  const registerTemporaryFile = useTemporaryFiles();
  const [crop, setCrop] = useState(FULL_CROP);
  const request = useRetryableRequest(async (submittedCrop: Crop) => {
    const cropped = await cropPhoto(photo, submittedCrop);
    registerTemporaryFile(cropped.uri);
    return { photo: cropped, image: await recognizeImage(api, apiConnection, cropped.uri) };
  });
  const isBlank = request.result?.image.text === "";

  function changeCrop(newCrop: Crop): void {
    setCrop(newCrop);
    request.reset();
  }

  if (request.result && !isBlank) {
    return (
      <>
        <BackButtonListener onPress={request.reset} />
        <PhotoResult {...request.result} onCropAgain={request.reset} />
      </>
    );
  }
  return (
    <>
      <BackButtonListener onPress={onDiscard} />
      <PhotoFrame
        photo={photo}
        padding={EDGE_HIT_SLOP}
        renderOverlay={(size) => <CropOverlay size={size} crop={crop} onChange={changeCrop} />}
      />
      <View aria-live="polite" style={styles.notices}>
        <OfflineBanner request={request} detail={t("recognition.camera.offlineHint")} />
        {isBlank && (
          <Banner
            icon="text-search"
            tone="warning"
            message={t("recognition.camera.noText")}
            detail={t("recognition.camera.noTextHint")}
          />
        )}
        <Text variant="label" color="secondaryText" isCentered selectable={false}>
          {request.isPending ? t("recognition.recognizing") : t("recognition.camera.cropHint")}
        </Text>
      </View>
      <RecognizeButtonRow isPending={request.isPending} onRecognize={() => request.send(crop)}>
        <RoundButton
          icon="camera-retake-outline"
          label={t("recognition.camera.changePhoto")}
          onPress={onDiscard}
        />
        <RoundButton
          icon="crop-free"
          label={t("recognition.camera.resetCrop")}
          disabled={crop === FULL_CROP}
          onPress={() => changeCrop(FULL_CROP)}
        />
      </RecognizeButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.cardGap, paddingHorizontal: spacing.gutter, paddingBottom: 8 },
});
