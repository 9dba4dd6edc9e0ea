import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionScreen } from "@/src/lib/study/session/session-screen";

export default function SessionRoute(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  return <SessionScreen planId={planId} />;
}
