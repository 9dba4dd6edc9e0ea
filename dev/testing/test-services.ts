import { FakeServer } from "@/dev/fakeServer";
import { FakeAudioOutput } from "@/dev/fakes/fake-audio-output";
import { FakeAudioRecorder } from "@/dev/fakes/fake-audio-recorder";
import { FakeBackHandler } from "@/dev/fakes/fake-back-handler";
import { FakeDateTimePicker } from "@/dev/fakes/fake-date-time-picker";
import { FakeFileTransfer } from "@/dev/fakes/fake-file-transfer";
import { FakeNotifications } from "@/dev/fakes/fake-notifications";
import { FakePermission } from "@/dev/fakes/fake-permission";
import { FakeSecureStore } from "@/dev/fakes/fake-secure-store";
import { FakeSharedText } from "@/dev/fakes/fake-shared-text";
import { MemoryPackStorage } from "@/dev/fakes/memory-pack-storage";
import { MemoryStorage } from "@/dev/fakes/memory-storage";
import type { ApiConnection } from "@/src/lib/platform/api-connection";
import type { PlatformServices } from "@/src/lib/platform/services";

/** One phone in memory. Launching the app twice on the same instance is a restart. */
export class TestServices implements PlatformServices {
  readonly apiConnection: ApiConnection;
  readonly audioOutput = new FakeAudioOutput();
  readonly audioRecorder = new FakeAudioRecorder();
  readonly backHandler = new FakeBackHandler();
  readonly cameraPermission = new FakePermission();
  readonly dateTimePicker = new FakeDateTimePicker();
  readonly deleteTemporaryFile = jest.fn(async (_uri: string) => {});
  readonly fileTransfer = new FakeFileTransfer();
  readonly notifications = new FakeNotifications();
  readonly packStorage = new MemoryPackStorage();
  readonly secureStore = new FakeSecureStore();
  readonly setColorScheme = jest.fn();
  readonly sharedText = new FakeSharedText();
  readonly storage = new MemoryStorage();

  constructor(readonly server = new FakeServer()) {
    this.apiConnection = {
      baseUrl: "http://api.test",
      adapter: server.adapter,
      openSocket: server.accounts.openSocket,
      // The fake server receives a file's URI in place of its bytes.
      appendFile: async (form, field, file) => form.append(field, file.uri),
    };
  }
}
