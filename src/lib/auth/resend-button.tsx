import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { useApi } from "@/src/lib/api/use-api";
import { Button } from "@/src/lib/components/button";
import { Text } from "@/src/lib/components/text";
import { showErrorToast, showToast } from "@/src/lib/components/toast";

import { requestCode, type SentCode } from "./request-code";

const TICK_INTERVAL_MS = 250;

interface ResendButtonProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
}

/** A countdown that becomes a button. It reads the clock, as timers stop in the mail app. */
export function ResendButton({ sentCode, onCodeSent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const seconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.max(Math.ceil((sentCode.resendAt - Date.now()) / 1_000), 0),
  );
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestCode(api, sentCode.email),
    onSuccess: (newCode) => {
      showToast(t("auth.code.resent"));
      onCodeSent(newCode);
    },
    onError: (error) => showErrorToast(error),
  });

  return seconds > 0 ? (
    <Text variant="label" color="secondaryText">
      {t("auth.code.resendIn", { seconds })}
    </Text>
  ) : (
    <Button
      variant="tonal"
      isCompact
      label={t("auth.code.resend")}
      isPending={isPending}
      onPress={() => mutate()}
    />
  );
}

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
