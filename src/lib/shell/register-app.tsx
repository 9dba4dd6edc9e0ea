import { registerRootComponent } from "expo";

import type { PlatformServices } from "@/src/lib/platform/services";

import { AppRoot } from "./app-root";

/** Starts the app on the services of an entry point. */
export function registerApp(services: PlatformServices): void {
  registerRootComponent(() => <AppRoot services={services} />);
}
