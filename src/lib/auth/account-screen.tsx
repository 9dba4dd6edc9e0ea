import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { Card, ListCard } from "@/src/lib/components/card";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { Text } from "@/src/lib/components/text";
import { showToast } from "@/src/lib/components/toast";
import { TopBar } from "@/src/lib/components/top-bar";
import { SyncSection } from "@/src/lib/sync/sync-section";
import { useColors } from "@/src/lib/theme/theme";

import type { Account } from "./credentials";
import { getSignInReason } from "./sign-in-reason";
import { SignOutRow } from "./sign-out-row";
import { useSession, useSessionState } from "./use-session";

const AVATAR_SIZE = 64;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { account, syncScheduler } = useSessionState();
  const reason = getSignInReason(account);
  const signInButton = (
    <Button label={t("auth.signIn")} onPress={() => router.navigate("/sign-in")} />
  );
  return (
    <Screen>
      <TopBar title={t("auth.account.title")} />
      <ScreenScrollView>
        {account ? (
          <>
            <ProfileCard account={account} />
            {syncScheduler && <SyncSection scheduler={syncScheduler} />}
            {reason && (
              <>
                <Banner
                  icon="alert-circle-outline"
                  tone="warning"
                  message={t(`auth.${reason}.title`)}
                  detail={t(`auth.${reason}.message`)}
                />
                {signInButton}
              </>
            )}
            <ListCard>
              <SignOutRow />
              {syncScheduler && <DeleteAccountRow email={account.email} />}
            </ListCard>
          </>
        ) : (
          <EmptyState
            title={t("auth.account.signedOutTitle")}
            message={t("auth.account.signedOutMessage")}
          >
            {signInButton}
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function ProfileCard({ account: { email, token } }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card style={styles.profile}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accentTint }]}>
        <Text variant="heading" color="accent" isCentered allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <Text variant="gloss" isBold isCentered>
        {email}
      </Text>
      {token !== null && (
        <Text variant="caption" color="secondaryText" isCentered>
          {t("auth.account.syncedData")}
        </Text>
      )}
    </Card>
  );
}

function DeleteAccountRow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    showToast(t("auth.delete.done"));
  }

  return (
    <>
      <ListRow
        title={t("auth.delete.action")}
        titleColor="error"
        leading={<Icon name="account-remove-outline" color="error" />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("auth.delete.title")}
          message={t("auth.delete.message", { email })}
          confirmLabel={t("auth.delete.confirm")}
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profile: { gap: 4, paddingVertical: 20 },
  avatar: {
    alignSelf: "center",
    justifyContent: "center",
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginBottom: 6,
    borderRadius: AVATAR_SIZE / 2,
  },
});
