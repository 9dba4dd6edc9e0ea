import AsyncStorage from "@react-native-async-storage/async-storage";
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Appearance, BackHandler } from "react-native";

import { getApiBaseUrl } from "./api-base-url";
import { appendFile } from "./append-file";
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
    audioOutput: createExpoAudioOutput(),
    audioRecorder: createExpoAudioRecorder(),
    backHandler: BackHandler,
    cameraPermission: {
      getPermission: getCameraPermissionsAsync,
      requestPermission: requestCameraPermissionsAsync,
    },
    dateTimePicker: createExpoDateTimePicker(),
    deleteTemporaryFile: deleteExpoTemporaryFile,
    fileTransfer: createExpoFileTransfer(),
    notifications: createExpoNotifications(),
    packStorage: createExpoPackStorage(),
    secureStore: createExpoSecureStore(),
    setColorScheme: Appearance.setColorScheme,
    sharedText: createExpoSharedText(),
    storage: AsyncStorage,
  };
}
