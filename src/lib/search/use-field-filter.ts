import { useSelectedFieldIds } from "@/src/lib/catalogue/use-selected-fields";
import { saveWithRetryToast } from "@/src/lib/components/toast";

interface FieldFilter {
  /** An empty selection means all fields. */
  selectedFieldIds: string[];
  toggleField: (fieldId: string) => void;
  selectAllFields: () => void;
}

export function useFieldFilter(): FieldFilter {
  const { value = [], update } = useSelectedFieldIds();
  return {
    selectedFieldIds: value,
    toggleField: (fieldId) => saveWithRetryToast(() => update((ids) => toggleId(ids, fieldId))),
    selectAllFields: () => saveWithRetryToast(() => update(() => [])),
  };
}

function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}
