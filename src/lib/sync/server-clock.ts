import { z } from "zod";

import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import {
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from "@/src/lib/storage/stored-value";

/** Two clocks that differ by less than this agree. */
export const CLOCK_TOLERANCE_MS = 1_000;

const storedOffset: StoredValue<number> = {
  key: "device/clock-offset",
  schema: z.number(),
  initialValue: 0,
};

/** The device's clock, corrected by its difference from the server's at the last sync. */
export class ServerClock {
  /** Server time minus `performance.now()`, which the user cannot set. Null until a correction. */
  private monotonicOffsetMs: number | null = null;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly getDeviceTime: () => number,
    private offsetMs: number,
  ) {}

  static async load(storage: KeyValueStorage, getDeviceTime: () => number): Promise<ServerClock> {
    return new ServerClock(storage, getDeviceTime, await readStoredValue(storage, storedOffset));
  }

  /** Returns epoch milliseconds. */
  getNow = (): number => this.getDeviceTime() + this.offsetMs;

  /** Whether it has been corrected since launch, and the device's clock has not jumped since. */
  isVerified(): boolean {
    if (this.monotonicOffsetMs === null) return false;
    const expectedNow = performance.now() + this.monotonicOffsetMs;
    return Math.abs(this.getNow() - expectedNow) < CLOCK_TOLERANCE_MS;
  }

  async setServerTime(serverTime: number): Promise<void> {
    this.offsetMs = serverTime - this.getDeviceTime();
    this.monotonicOffsetMs = serverTime - performance.now();
    await writeStoredValue(this.storage, storedOffset, this.offsetMs);
  }
}
