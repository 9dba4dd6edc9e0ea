import type { Appearance, BackHandler } from "react-native";

import { createRequiredContext } from "@/src/lib/hooks/create-required-context";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";

import type { ApiConnection } from "./api-connection";
import type { AudioOutput } from "./audio-output";
import type { AudioRecorder } from "./audio-recorder";
import type { DateTimePicker } from "./date-time-picker";
import type { FileTransfer } from "./file-transfer";
import type { Notifications } from "./notifications";
import type { PackStorage } from "./pack-storage";
import type { PermissionSource } from "./permission";
import type { SecureStore } from "./secure-store";
import type { SharedText } from "./shared-text";

/** What an entry point passes to the app: the parts that differ between a phone and a test. */
export interface PlatformServices {
  apiConnection: ApiConnection;
  audioOutput: AudioOutput;
  audioRecorder: AudioRecorder;
  backHandler: Pick<typeof BackHandler, "addEventListener">;
  cameraPermission: PermissionSource;
  dateTimePicker: DateTimePicker;
  /** Deletes a photo or recording that a native module wrote to the app's cache. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  fileTransfer: FileTransfer;
  notifications: Notifications;
  packStorage: PackStorage;
  secureStore: SecureStore;
  /** Sets the scheme of the system's own views, such as pickers. */
  setColorScheme: typeof Appearance.setColorScheme;
  sharedText: SharedText;
  storage: KeyValueStorage;
}

export const [ServicesContext, useServices] =
  createRequiredContext<PlatformServices>("ServicesContext");
