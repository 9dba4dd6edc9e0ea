import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { describeError } from "@/src/lib/api/describe-error";
import { Button } from "@/src/lib/components/button";
import { EmptyState } from "@/src/lib/components/empty-state";
import { LogPanel } from "@/src/lib/components/log-panel";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { logError } from "@/src/lib/log/log";
import { ColorSchemeContext } from "@/src/lib/theme/theme";

interface ErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the screens after one of them has thrown while rendering. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logError("render", error.stack ?? error), [error]);
  return <ErrorScreen error={error} onRetry={() => void retry()} />;
}

/** Shown when the launch fails, before the settings and the router exist. */
export function LaunchErrorScreen(props: ErrorScreenProps): ReactElement {
  return (
    <SafeAreaProvider>
      <ColorSchemeContext value={useColorScheme() === "dark" ? "dark" : "light"}>
        <ErrorScreen {...props} />
      </ColorSchemeContext>
    </SafeAreaProvider>
  );
}

function ErrorScreen({ error, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState mood="sad" title={t("shell.errorTitle")} message={describeError(error)}>
          <Button label={t("common.retry")} onPress={onRetry} />
        </EmptyState>
        <LogPanel />
      </ScreenScrollView>
    </Screen>
  );
}
