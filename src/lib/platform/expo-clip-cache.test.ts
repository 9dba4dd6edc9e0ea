import { createExpoClipCache } from "./expo-clip-cache";

const CLIP_NAMES = ["a.mp3", "b.mp3", "c.mp3", "d.mp3", "e.mp3"];
const CLIP_BYTES = 100;
const cache = createExpoClipCache(4 * CLIP_BYTES);

async function saveClips(clipCount: number) {
  for (const name of CLIP_NAMES.slice(0, clipCount)) {
    await cache.saveClip(name, new Uint8Array(CLIP_BYTES));
  }
}

async function listCachedNames() {
  const isCached = await Promise.all(CLIP_NAMES.map((name) => cache.hasClip(name)));
  return CLIP_NAMES.filter((_, index) => isCached[index]);
}

afterEach(() => Promise.all(CLIP_NAMES.map((name) => cache.deleteClip(name))));

test("clips within the size limit are kept", async () => {
  await saveClips(4);

  expect(await listCachedNames()).toEqual(["a.mp3", "b.mp3", "c.mp3", "d.mp3"]);
});

test("past the size limit the oldest clips are evicted", async () => {
  await saveClips(5);

  expect(await listCachedNames()).toEqual(["c.mp3", "d.mp3", "e.mp3"]);
});
