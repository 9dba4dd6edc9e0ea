import "@expo/metro-runtime";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { FakeBackHandler } from "@/dev/fakes/fake-back-handler";
import { registerApp } from "@/src/lib/shell/register-app";

import { createBrowserPackStorage } from "./browser-pack-storage";

registerApp({
  apiConnection: { baseUrl: String(document.documentElement.dataset.apiBaseUrl), adapter: "xhr" },
  backHandler: new FakeBackHandler(),
  packStorage: createBrowserPackStorage(),
  storage: AsyncStorage,
});
