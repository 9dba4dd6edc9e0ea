import AsyncStorage from "@react-native-async-storage/async-storage";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Appearance, BackHandler } from "react-native";

import { appendFile } from "@/src/lib/api/append-file";

import { getApiBaseUrl } from "./api-base-url";
import { createExpoAudioOutput } from "./expo-audio-output";
import { createExpoAudioRecorder } from "./expo-audio-recorder";
import { createExpoDateTimePicker } from "./expo-date-time-picker";
import { createExpoFileTransfer } from "./expo-file-transfer";
import { createExpoNotifications } from "./expo-notifications";
import { createExpoPackStorage } from "./expo-pack-storage";
import { createExpoSecureStore } from "./expo-secure-store";
import { createExpoSharedText } from "./expo-shared-text";
import { deleteExpoTemporaryFile } from "./expo-temporary-files";
import type { PlatformServices } from "./services";

export function createNativeServices(): PlatformServices {
  return {
    apiConnection: {
      baseUrl: getApiBaseUrl(),
      adapter: "xhr",
      openSocket: (url) => new WebSocket(url),
      appendFile,
    },
    backHandler: BackHandler,
    packStorage: createExpoPackStorage(),
    audioOutput: createExpoAudioOutput(),
    secureStore: createExpoSecureStore(),
    notifications: createExpoNotifications(),
    dateTimePicker: createExpoDateTimePicker(),
    fileTransfer: createExpoFileTransfer(),
    audioRecorder: createExpoAudioRecorder(),
    cameraPermission: {
      getPermission: getCameraPermissionsAsync,
      requestPermission: requestCameraPermissionsAsync,
    },
    deleteTemporaryFile: deleteExpoTemporaryFile,
    setColorScheme: Appearance.setColorScheme,
    sharedText: createExpoSharedText(),
    storage: AsyncStorage,
  };
}
