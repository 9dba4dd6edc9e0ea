import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/src/lib/components/navigate-back";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { showToast } from "@/src/lib/components/toast";
import { TopBar } from "@/src/lib/components/top-bar";

import { CodeForm } from "./code-form";
import { EmailForm } from "./email-form";
import type { SentCode } from "./request-code";
import { SignInLayout } from "./sign-in-layout";
import { getSignInReason } from "./sign-in-reason";
import { useSession, useSessionState } from "./use-session";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { account } = useSessionState();
  const [email, setEmail] = useState(account?.email ?? "");
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const reason = getSignInReason(account);

  // The back arrow, button and gesture lead from the code form to the address form.
  usePreventRemove(sentCode !== null, ({ data }) => {
    if (session.store.getState().account?.token) navigation.dispatch(data.action);
    else setSentCode(null);
  });

  function finishSignIn(): void {
    showToast(t("auth.signedIn"));
    navigateBack();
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
            title={t(`auth.${reason ?? "email"}.title`)}
            message={t(`auth.${reason ?? "email"}.message`)}
            note={reason ? undefined : t("auth.email.note")}
          >
            <EmailForm email={email} onChangeEmail={setEmail} onCodeSent={setSentCode} />
          </SignInLayout>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
