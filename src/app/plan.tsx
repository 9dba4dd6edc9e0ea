import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PlanScreen } from "@/src/lib/study/plan-screen";

export default function PlanRoute(): ReactElement {
  const { planId = "" } = useLocalSearchParams<{ planId?: string }>();
  return <PlanScreen planId={planId} />;
}
