import { z } from "zod";

import { useStoredValue } from "@/src/lib/platform/use-stored-value";
import type { StoredValue } from "@/src/lib/storage/stored-value";

export const THEME_SETTINGS = ["system", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["system", "zh", "en"] as const;

const deviceSettingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  hasCompletedFirstRun: z.boolean(),
});

/** Settings that belong to the device and do not follow the account. */
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const storedDeviceSettings: StoredValue<DeviceSettings> = {
  key: "device/settings",
  schema: deviceSettingsSchema,
  initialValue: { theme: "system", language: "system", hasCompletedFirstRun: false },
};

interface DeviceSettingsState {
  settings: DeviceSettings;
  saveSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
}

export function useDeviceSettings(): DeviceSettingsState {
  const { value, update } = useStoredValue(storedDeviceSettings);
  if (value === undefined) {
    throw new Error("storedDeviceSettings must be read before the first render");
  }
  return {
    settings: value,
    saveSettings: (changes) => update((current) => ({ ...current, ...changes })),
  };
}
