import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CompareScreen } from "@/src/lib/entry/compare-screen";

export default function CompareRoute(): ReactElement {
  const { headword = "" } = useLocalSearchParams<{ headword?: string }>();
  return <CompareScreen headword={headword} />;
}
