import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";

import type { Account } from "./credentials";
import { getSignInReason } from "./sign-in-reason";

interface AccountMenuRowProps {
  account: Account | null;
  onPress: () => void;
}

export function AccountMenuRow({ account, onPress }: AccountMenuRowProps): ReactElement {
  const { t } = useTranslation();
  const reason = getSignInReason(account);
  return (
    <ListRow
      title={account ? t("auth.account.title") : t("auth.signIn")}
      subtitle={reason ? t(`auth.${reason}.title`) : (account?.email ?? t("auth.signInHint"))}
      leading={<Icon name="account-circle-outline" color="secondaryText" />}
      trailing={reason && <Icon name="alert-circle-outline" color="warning" />}
      onPress={onPress}
    />
  );
}
