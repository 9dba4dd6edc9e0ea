import { render } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { buildContentQuery } from "@/src/lib/api/use-cached-request";
import { catalogueRequest } from "@/src/lib/catalogue/catalogue";
import { OverlayHost } from "@/src/lib/components/overlay";
import { ToastHost } from "@/src/lib/components/toast";
import { type DeviceSettings, storedDeviceSettings } from "@/src/lib/settings/device-settings";
import { AppProviders } from "@/src/lib/shell/app-providers";
import { type App, loadApp } from "@/src/lib/shell/load-app";
import { writeStoredValue } from "@/src/lib/storage/stored-value";

import { TestServices } from "./test-services";

// The mock that expo-crypto ships returns undefined.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual<object>("expo-crypto"),
  randomUUID: () => globalThis.crypto.randomUUID(),
}));

export type TestApp = App & { services: TestServices };

/**
 * Launches the app without rendering it, so that a test can arrange data first. A new device is
 * past the first run unless `settings` says otherwise; a used one keeps its settings.
 */
export async function loadTestApp(
  services = new TestServices(),
  settings: Partial<DeviceSettings> = {},
): Promise<TestApp> {
  if (!services.storage.values.has(storedDeviceSettings.key)) {
    const value = { ...storedDeviceSettings.initialValue, hasCompletedFirstRun: true, ...settings };
    await writeStoredValue(services.storage, storedDeviceSettings, value);
  }
  return { ...(await loadApp(services)), services };
}

/** Launches the app with the fake server's packs installed: all, or those of `fieldIds`. */
export async function loadTestAppWithPacks(fieldIds?: readonly string[]): Promise<TestApp> {
  const app = await loadTestApp();
  const { dictionaries } = await app.queryClient.query(
    buildContentQuery(app.api, app.services.storage, catalogueRequest),
  );
  await app.packManager.downloadPacks(
    dictionaries.filter(({ fieldId }) => fieldIds?.includes(fieldId) ?? true),
  );
  return app;
}

/** Renders the real routes at `url`. */
export function renderApp(app: App, url = "/"): void {
  renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders app={app}>{children}</AppProviders>
    ),
  });
}

/** Renders one component inside the app's providers, without a router. */
export function renderComponent(app: App, element: ReactElement): void {
  render(
    <AppProviders app={app}>
      <SafeAreaProvider>
        <OverlayHost>{element}</OverlayHost>
        <ToastHost />
      </SafeAreaProvider>
    </AppProviders>,
  );
}
