import type { Appearance, BackHandler } from "react-native";

import type { ApiConnection } from "@/src/lib/api/api-client";
import { createRequiredContext } from "@/src/lib/hooks/create-required-context";
import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";

import type { AudioOutput } from "./audio-output";
import type { AudioRecorder } from "./audio-recorder";
import type { DateTimePicker } from "./date-time-picker";
import type { FileTransfer } from "./file-transfer";
import type { Notifications } from "./notifications";
import type { PackStorage } from "./pack-storage";
import type { PermissionSource } from "./permission";
import type { SecureStore } from "./secure-store";
import type { SharedText } from "./shared-text";

/** What an entry point hands to the app: the parts that differ between a phone and a test. */
export interface PlatformServices {
  apiConnection: ApiConnection;
  backHandler: Pick<typeof BackHandler, "addEventListener">;
  packStorage: PackStorage;
  audioOutput: AudioOutput;
  secureStore: SecureStore;
  notifications: Notifications;
  dateTimePicker: DateTimePicker;
  fileTransfer: FileTransfer;
  audioRecorder: AudioRecorder;
  cameraPermission: PermissionSource;
  /** Deletes a photo or recording that a native module wrote to the app's cache. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Sets the scheme of the system's own views, such as pickers. */
  setColorScheme: typeof Appearance.setColorScheme;
  sharedText: SharedText;
  storage: KeyValueStorage;
}

export const [ServicesContext, useServices] =
  createRequiredContext<PlatformServices>("ServicesContext");
