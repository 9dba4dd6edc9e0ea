import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./icon-button";
import { showErrorToast, showToast } from "./toast";

/** Copies `text` to the clipboard and confirms it with a toast. */
export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    mutationFn: () => setStringAsync(text),
    onSuccess: () => showToast(t("common.copied")),
    onError: (error) => showErrorToast(error),
  });
  return (
    <IconButton
      icon="content-copy"
      iconSize={20}
      color="secondaryText"
      label={label}
      onPress={() => mutate()}
    />
  );
}
