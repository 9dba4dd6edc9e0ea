import { launchSignedInDevice, saveFavourites, syncDevices } from "@/dev/testing/sync-device";
import { countPendingRecords } from "@/src/lib/user-data/user-data";

import { computeBackoffMs } from "./backoff";
import { EDIT_DELAY_MS } from "./sync-scheduler";

beforeEach(() => jest.useFakeTimers());

test("edits in quick succession share one request", async () => {
  const device = await launchSignedInDevice();
  const earlierRequestCount = device.server.requests.length;

  await saveFavourites(device, ["router"]);
  await saveFavourites(device, ["enzyme"]);
  await jest.runAllTimersAsync();

  expect(device.server.requests).toHaveLength(earlierRequestCount + 1);
  expect(countPendingRecords(device.session.userData)).toBe(0);
});

test.each(["offline", "timeout", "serverError"])(
  "a sync that fails with %s is retried",
  async (mode) => {
    const device = await launchSignedInDevice();
    device.server.mode = mode;
    await saveFavourites(device, ["router"]);
    await syncDevices(device);
    expect(countPendingRecords(device.session.userData)).toBe(1);

    device.server.mode = "normal";
    await jest.runAllTimersAsync();

    expect(countPendingRecords(device.session.userData)).toBe(0);
  },
);

test("an edit does not cut a backoff short", async () => {
  const device = await launchSignedInDevice();
  device.server.mode = "serverError";
  await syncDevices(device);
  const earlierRequestCount = device.server.requests.length;

  await saveFavourites(device, ["router"]);
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);

  expect(device.server.requests).toHaveLength(earlierRequestCount);
});

test.each([
  [1, 2_000],
  [4, 16_000],
  [5_000, 300_000],
])("the backoff after %i failures is between half and all of %i ms", (failureCount, maxMs) => {
  const delayMs = computeBackoffMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
