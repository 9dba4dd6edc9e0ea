import { Stack } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";

import { DRAG_SCREEN_OPTIONS } from "../drag-area";
import type { Photo } from "./photo";
import { PhotoChooser } from "./photo-chooser";
import { PhotoRecognizer } from "./photo-recognizer";

export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<Photo | null>(null);
  return (
    <Screen>
      <Stack.Screen options={DRAG_SCREEN_OPTIONS} />
      <TopBar title={t("recognition.camera.title")} />
      {photo ? (
        <PhotoRecognizer photo={photo} onDiscard={() => setPhoto(null)} />
      ) : (
        <ScreenScrollView>
          <PhotoChooser onChoose={setPhoto} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
