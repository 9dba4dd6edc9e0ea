import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useCallback, useEffect, useState } from "react";

import { logError, runInBackground } from "@/src/lib/log/log";
import type { PlatformServices } from "@/src/lib/platform/services";

import { AppProviders } from "./app-providers";
import { LaunchErrorScreen } from "./error-screen";
import { type App, loadApp } from "./load-app";

type LaunchResult = { app: App } | { error: unknown };

const routes = require.context("../../app");

runInBackground("hold splash screen", SplashScreen.preventAutoHideAsync());

/** Keeps the splash screen up until stored data is loaded, and then shows the routes. */
export function AppRoot({ services }: { services: PlatformServices }): ReactElement | null {
  const [result, setResult] = useState<LaunchResult | null>(null);

  const launchApp = useCallback(() => {
    loadApp(services)
      .then((app) => setResult({ app }))
      .catch((error: unknown) => {
        logError("launch", error);
        setResult({ error });
      })
      .finally(SplashScreen.hide);
  }, [services]);

  useEffect(launchApp, [launchApp]);

  if (result === null) return null;
  if ("error" in result) return <LaunchErrorScreen error={result.error} onRetry={launchApp} />;
  return (
    <AppProviders app={result.app}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
