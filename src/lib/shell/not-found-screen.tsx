import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState title={t("shell.notFound.title")} message={t("shell.notFound.message")}>
          <Button label={t("shell.notFound.goHome")} onPress={() => router.replace("/")} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
