import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/src/lib/api/describe-error";
import { useApi } from "@/src/lib/api/use-api";
import { Button } from "@/src/lib/components/button";
import { TextField } from "@/src/lib/components/text-field";

import { requestCode, type SentCode } from "./request-code";
import { emailSchema } from "./sign-in-rules";

interface EmailFormProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailForm({ email, onChangeEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: (address: string) => requestCode(api, address),
    onSuccess: onCodeSent,
    onError: (error) => setErrorMessage(describeError(error)),
  });

  function submitEmail(): void {
    const result = emailSchema.safeParse(email);
    setErrorMessage(result.success ? undefined : t("auth.email.invalid"));
    if (result.success && !isPending) mutate(result.data);
  }

  return (
    <>
      <TextField
        label={t("auth.email.label")}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        error={errorMessage}
        onChangeText={(text) => {
          setErrorMessage(undefined);
          onChangeEmail(text);
        }}
        onSubmitEditing={submitEmail}
      />
      <Button label={t("auth.email.sendCode")} isPending={isPending} onPress={submitEmail} />
    </>
  );
}
