import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isApiError } from "@/src/lib/api/api-error";
import { describeError } from "@/src/lib/api/describe-error";
import { Button } from "@/src/lib/components/button";

import { CodeInput } from "./code-input";
import type { SentCode } from "./request-code";
import { ResendButton } from "./resend-button";
import { CODE_LENGTH } from "./sign-in-rules";
import { useSession } from "./use-session";

interface CodeFormProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
  onEditEmail: () => void;
  onSignedIn: () => void;
}

export function CodeForm({
  sentCode,
  onCodeSent,
  onEditEmail,
  onSignedIn,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: (digits: string) => session.signIn({ email: sentCode.email, code: digits }),
    onError: (error) => {
      setErrorMessage(describeError(error));
      if (isApiError(error, "unauthorized")) setCode("");
    },
  });

  function submitCode(digits: string): void {
    const isComplete = digits.length === CODE_LENGTH;
    setErrorMessage(isComplete ? undefined : t("auth.code.incomplete"));
    if (isComplete) mutate(digits, { onSuccess: onSignedIn });
  }

  function changeCode(digits: string): void {
    if (isPending || digits === code) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  return (
    <>
      <CodeInput code={code} error={errorMessage} onChangeCode={changeCode} />
      <Button label={t("auth.signIn")} isPending={isPending} onPress={() => submitCode(code)} />
      <View style={styles.actions}>
        <ResendButton sentCode={sentCode} onCodeSent={onCodeSent} />
        <Button
          variant="text"
          isCompact
          label={t("auth.code.changeEmail")}
          disabled={isPending}
          onPress={onEditEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: -6,
  },
});
