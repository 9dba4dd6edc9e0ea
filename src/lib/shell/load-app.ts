import type { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import { type ApiClient, createApiClient } from "@/src/lib/api/api-client";
import { createQueryClient } from "@/src/lib/api/query-client";
import { Session } from "@/src/lib/auth/session";
import { i18n } from "@/src/lib/i18n/i18n";
import { resolveLanguage } from "@/src/lib/i18n/language";
import { PackManager } from "@/src/lib/packs/pack-manager";
import type { PlatformServices } from "@/src/lib/platform/services";
import { buildStoredValueQuery } from "@/src/lib/platform/use-stored-value";
import { storedDeviceSettings } from "@/src/lib/settings/device-settings";

/** The objects that live as long as the app runs. */
export interface App {
  services: PlatformServices;
  queryClient: QueryClient;
  api: ApiClient;
  packManager: PackManager;
  session: Session;
}

/** Reads what the first screen needs from the device. It never waits for the network. */
export async function loadApp(services: PlatformServices): Promise<App> {
  const { storage, secureStore } = services;
  const queryClient = createQueryClient();
  const api = createApiClient(services.apiConnection, () => i18n.language);

  // The device's language comes first, so that a failure to read the settings is reported in it.
  await i18n.changeLanguage(resolveLanguage("system", getLocales()));
  const settings = await queryClient.query(buildStoredValueQuery(storage, storedDeviceSettings));
  await i18n.changeLanguage(resolveLanguage(settings.language, getLocales()));

  const [packManager, session] = await Promise.all([
    PackManager.load(services.packStorage, api),
    Session.load({
      api,
      storage,
      secureStore,
      createUuid: randomUUID,
      getDeviceTime: () => Date.now(),
    }),
  ]);
  session.store.subscribe(({ userData }, previous) => {
    if (userData !== previous.userData) removeUserQueries(queryClient, previous.userData.namespace);
  });
  return { services, queryClient, api, packManager, session };
}

/** Drops the cached copies of a user's stored values, which may have been moved or erased. */
function removeUserQueries(queryClient: QueryClient, namespace: string): void {
  queryClient.removeQueries({
    predicate: ({ queryKey }) =>
      queryKey.some((part) => typeof part === "string" && part.startsWith(`${namespace}/`)),
  });
}
