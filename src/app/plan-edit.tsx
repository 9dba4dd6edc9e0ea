import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PlanEditScreen } from "@/src/lib/study/setup/plan-edit-screen";

export default function PlanEditRoute(): ReactElement {
  const { planId = "" } = useLocalSearchParams<{ planId?: string }>();
  return <PlanEditScreen planId={planId} />;
}
