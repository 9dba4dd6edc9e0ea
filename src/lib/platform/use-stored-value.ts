import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from "@tanstack/react-query";

import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";
import {
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from "@/src/lib/storage/stored-value";

import { useServices } from "./services";

export interface StoredValueState<Value> {
  /** Undefined while the first read runs, and when it has failed. */
  value: Value | undefined;
  error: Error | null;
  /** Saves `computeValue(current)` and then shows it. Updates of one key run in order. */
  update: (computeValue: (current: Value) => Value) => Promise<void>;
}

export function useStoredValue<Value>(definition: StoredValue<Value>): StoredValueState<Value> {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const query = buildStoredValueQuery(storage, definition);
  const { data, error } = useQuery(query);
  const { mutateAsync } = useMutation({
    scope: { id: definition.key },
    mutationFn: async (computeValue: (current: Value) => Value) => {
      const value = computeValue(await queryClient.query(query));
      await saveStoredValue(queryClient, storage, definition, value);
    },
  });
  return { value: data, error, update: mutateAsync };
}

export function buildStoredValueQuery<Value>(
  storage: KeyValueStorage,
  definition: StoredValue<Value>,
): UseQueryOptions<Value> {
  return {
    queryKey: ["stored-value", definition.key],
    queryFn: () => readStoredValue(storage, definition),
    staleTime: Infinity,
  };
}

/** Writes `value` to the device and then to the components that show it. */
export async function saveStoredValue<Value>(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  definition: StoredValue<Value>,
  value: Value,
): Promise<void> {
  await writeStoredValue(storage, definition, value);
  queryClient.setQueryData(buildStoredValueQuery(storage, definition).queryKey, value);
}
