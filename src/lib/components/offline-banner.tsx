import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./banner";
import type { RequestStatus } from "./use-retryable-request";

interface OfflineBannerProps {
  request: RequestStatus;
  /** Tells the user which input is kept. */
  detail: string;
}

/** Renders nothing unless `request` failed for lack of a connection. */
export function OfflineBanner({ request, detail }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!request.isOffline) return null;
  return (
    <Banner
      icon="wifi-off"
      tone="warning"
      message={t("common.errors.offline")}
      detail={detail}
      action={{ label: t("common.retry"), onPress: request.retry }}
    />
  );
}
