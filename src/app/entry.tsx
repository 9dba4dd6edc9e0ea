import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EntryScreen } from "@/src/lib/entry/entry-screen";

export default function EntryRoute(): ReactElement {
  const { headword = "", fieldId } = useLocalSearchParams<{
    headword?: string;
    fieldId?: string;
  }>();
  return <EntryScreen headword={headword} fieldId={fieldId} />;
}
