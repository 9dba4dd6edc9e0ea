import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";

import { DRAG_SCREEN_OPTIONS } from "../drag-area";
import { useTemporaryFiles } from "../use-temporary-files";
import type { Photo } from "./photo";
import { PhotoChooser } from "./photo-chooser";
import { PhotoRecognizer } from "./photo-recognizer";

export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const registerTemporaryFile = useTemporaryFiles();

  // The picker returns a copy, never the library's own file.
  function choosePhoto(chosenPhoto: Photo): void {
    registerTemporaryFile(chosenPhoto.uri);
    setPhoto(chosenPhoto);
  }

  return (
    <Screen>
      <Stack.Screen options={DRAG_SCREEN_OPTIONS} />
      <TopBar title={t("recognition.camera.title")} />
      {photo ? (
        <PhotoRecognizer photo={photo} onDiscard={() => setPhoto(null)} />
      ) : (
        <ScreenScrollView>
          <PhotoChooser onChoose={choosePhoto} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
