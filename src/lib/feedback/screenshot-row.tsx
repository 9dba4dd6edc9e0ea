import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { IconButton } from "@/src/lib/components/icon-button";
import { ListRow } from "@/src/lib/components/list-row";
import { showToast } from "@/src/lib/components/toast";
import { useTemporaryFiles } from "@/src/lib/recognition/use-temporary-files";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { pickScreenshot } from "./pick-screenshot";

interface ScreenshotRowProps {
  uri: string | null;
  onChange: (uri: string | null) => void;
}

export function ScreenshotRow({ uri, onChange }: ScreenshotRowProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = useColors().divider;
  const registerTemporaryFile = useTemporaryFiles();
  const { mutate, isPending } = useMutation({
    mutationFn: () => pickScreenshot(registerTemporaryFile),
    onSuccess: (pickedUri) => onChange(pickedUri),
    onError: () => showToast(t("feedback.screenshot.failed")),
  });

  return uri === null ? (
    <ListRow
      title={t("feedback.screenshot.add")}
      subtitle={t("feedback.screenshot.hint")}
      leading={<Icon name="image-plus-outline" color="accent" />}
      disabled={isPending}
      onPress={() => mutate()}
    />
  ) : (
    <ListRow
      title={t("feedback.screenshot.attached")}
      leading={<Image aria-hidden source={{ uri }} style={[styles.thumbnail, { borderColor }]} />}
      trailing={
        <IconButton
          icon="close"
          color="secondaryText"
          label={t("feedback.screenshot.remove")}
          onPress={() => onChange(null)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 72, borderWidth: 1, borderRadius: radii.tag },
});
