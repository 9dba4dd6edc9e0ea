import type { BackHandler } from "react-native";

import type { ApiConnection } from "@/src/lib/api/api-client";
import { createRequiredContext } from "@/src/lib/hooks/create-required-context";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";

import type { PackStorage } from "./pack-storage";

/** What an entry point hands to the app: the parts that differ between a phone and a test. */
export interface PlatformServices {
  apiConnection: ApiConnection;
  backHandler: Pick<typeof BackHandler, "addEventListener">;
  packStorage: PackStorage;
  storage: KeyValueStorage;
}

export const [ServicesContext, useServices] =
  createRequiredContext<PlatformServices>("ServicesContext");
