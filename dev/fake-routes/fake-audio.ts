import type { FakeRoutes } from "./fake-route";

/** Serves the bytes of "accent:text" in place of an MP3, so that a test can tell clips apart. */
export class FakeAudio {
  readonly routes: FakeRoutes = {
    "/audio/{accent}": {
      get: ({ parameters: { accent, text } }) => ({
        body: Uint8Array.from(Buffer.from(`${accent}:${text}`)).buffer,
      }),
    },
  };
}
