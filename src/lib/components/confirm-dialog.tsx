import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/src/lib/api/describe-error";

import { Button } from "./button";
import { Dialog } from "./dialog";
import { Text } from "./text";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose });

  function dismissDialog(): void {
    if (!isPending) onClose();
  }

  return (
    <Dialog
      title={title}
      onDismiss={dismissDialog}
      actions={
        <>
          <Button
            variant="text"
            label={t("common.cancel")}
            disabled={isPending}
            onPress={onClose}
          />
          <Button
            variant={isDestructive ? "destructive" : "text"}
            label={confirmLabel}
            isPending={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
      {error && (
        <Text role="alert" variant="label" color="error">
          {describeError(error)}
        </Text>
      )}
    </Dialog>
  );
}
