import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FeedbackScreen } from "@/src/lib/feedback/feedback-screen";

export default function FeedbackRoute(): ReactElement {
  const { headword } = useLocalSearchParams<{ headword?: string }>();
  return <FeedbackScreen headword={headword} />;
}
