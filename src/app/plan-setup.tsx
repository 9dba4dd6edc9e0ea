import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PlanSetupScreen } from "@/src/lib/study/setup/plan-setup-screen";

export default function PlanSetupRoute(): ReactElement {
  const { bookId = "" } = useLocalSearchParams<{ bookId?: string }>();
  return <PlanSetupScreen bookId={bookId} />;
}
