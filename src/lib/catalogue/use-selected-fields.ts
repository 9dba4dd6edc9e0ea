import { z } from "zod";

import { type StoredValueState, useStoredValue } from "@/src/lib/platform/use-stored-value";
import type { StoredValue } from "@/src/lib/storage/stored-value";

const storedSelectedFieldIds: StoredValue<string[]> = {
  key: "device/selected-fields",
  schema: z.array(z.string()),
  initialValue: [],
};

/** The ids of the selected field chips. An empty selection means all fields. */
export function useSelectedFieldIds(): StoredValueState<string[]> {
  return useStoredValue(storedSelectedFieldIds);
}
