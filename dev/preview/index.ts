import "@expo/metro-runtime";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { FakeBackHandler } from "@/dev/fakes/fake-back-handler";
import { registerApp } from "@/src/lib/shell/register-app";

import { appendBrowserFile } from "./append-browser-file";
import { createBrowserAudioOutput } from "./browser-audio-output";
import { createBrowserAudioRecorder } from "./browser-audio-recorder";
import { createBrowserDateTimePicker } from "./browser-date-time-picker";
import { createBrowserFileTransfer } from "./browser-file-transfer";
import { createBrowserNotifications } from "./browser-notifications";
import { createBrowserPackStorage } from "./browser-pack-storage";
import { createBrowserPermission } from "./browser-permission";
import { createBrowserSecureStore } from "./browser-secure-store";
import { createBrowserSharedText } from "./browser-shared-text";

registerApp({
  apiConnection: {
    baseUrl: String(document.documentElement.dataset.apiBaseUrl),
    adapter: "xhr",
    openSocket: (url) => new WebSocket(url),
    appendFile: appendBrowserFile,
  },
  audioOutput: createBrowserAudioOutput(),
  audioRecorder: createBrowserAudioRecorder(),
  backHandler: new FakeBackHandler(),
  cameraPermission: createBrowserPermission("camera"),
  dateTimePicker: createBrowserDateTimePicker(),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  fileTransfer: createBrowserFileTransfer(),
  notifications: createBrowserNotifications(),
  packStorage: createBrowserPackStorage(),
  secureStore: createBrowserSecureStore(),
  setColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
  },
  sharedText: createBrowserSharedText(),
  storage: AsyncStorage,
});
