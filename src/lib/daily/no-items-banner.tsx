import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/src/lib/components/banner";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";

/** Explains a day without items. Offline, the day may only be missing from the device's copy. */
export function NoItemsBanner({
  action,
}: Pick<ComponentProps<typeof Banner>, "action">): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Banner
      icon="calendar-blank-outline"
      message={t("daily.noItems")}
      detail={t(isOnline ? "daily.noItemsHint" : "daily.offlineHint")}
      action={action}
    />
  );
}
