import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { showToast } from "@/src/lib/components/toast";
import { goBack, TopBar } from "@/src/lib/components/top-bar";

import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";
import type { SentCode } from "./request-code";
import { SignInLayout } from "./sign-in-layout";
import { useSessionState } from "./use-session";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useSessionState();
  const [email, setEmail] = useState(account?.email ?? "");
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const isExpired = account?.token === null;

  function finishSignIn(): void {
    showToast(t("auth.signedIn"));
    goBack();
  }

  return (
    <Screen>
      <TopBar title={t("auth.signIn")} />
      <ScreenScrollView>
        {sentCode ? (
          <SignInLayout
            title={t("auth.code.title")}
            message={t("auth.code.message", { email: sentCode.email })}
            note={t("auth.code.note")}
          >
            <CodeForm
              sentCode={sentCode}
              onCodeSent={setSentCode}
              onEditEmail={() => setSentCode(null)}
              onSignedIn={finishSignIn}
            />
          </SignInLayout>
        ) : (
          <SignInLayout
            title={t(isExpired ? "auth.expired.title" : "auth.email.title")}
            message={t(isExpired ? "auth.expired.message" : "auth.email.message")}
            note={isExpired ? undefined : t("auth.email.note")}
          >
            <EmailForm email={email} onChangeEmail={setEmail} onCodeSent={setSentCode} />
          </SignInLayout>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
