import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/src/lib/components/banner";
import { LogPanel } from "@/src/lib/components/log-panel";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { useLogLines } from "@/src/lib/log/log";

export function ErrorLogScreen(): ReactElement {
  const { t } = useTranslation();
  const count = useLogLines((lines) => lines.length);
  return (
    <Screen>
      <TopBar title={t("settings.errorLog.title")} />
      <ScreenScrollView>
        <Banner
          icon="shield-check-outline"
          message={
            count > 0 ? t("settings.errorLog.count", { count }) : t("settings.errorLog.empty")
          }
          detail={t("settings.errorLog.privacy")}
        />
        <LogPanel />
      </ScreenScrollView>
    </Screen>
  );
}
