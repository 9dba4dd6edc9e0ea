import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";

import type { Account } from "./credentials";

interface AccountMenuRowProps {
  account: Account | null;
  onPress: () => void;
}

export function AccountMenuRow({ account, onPress }: AccountMenuRowProps): ReactElement {
  const { t } = useTranslation();
  const isExpired = account?.token === null;
  return (
    <ListRow
      title={account ? t("auth.account.title") : t("auth.signIn")}
      subtitle={isExpired ? t("auth.expired.title") : (account?.email ?? t("auth.signInHint"))}
      leading={<Icon name="account-circle-outline" color="secondaryText" />}
      trailing={isExpired && <Icon name="alert-circle-outline" color="warning" />}
      onPress={onPress}
    />
  );
}
