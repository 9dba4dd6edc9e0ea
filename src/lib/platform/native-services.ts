import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackHandler } from "react-native";

import { getApiBaseUrl } from "./api-base-url";
import { createExpoPackStorage } from "./expo-pack-storage";
import type { PlatformServices } from "./services";

export function createNativeServices(): PlatformServices {
  return {
    apiConnection: { baseUrl: getApiBaseUrl(), adapter: "xhr" },
    backHandler: BackHandler,
    packStorage: createExpoPackStorage(),
    storage: AsyncStorage,
  };
}
