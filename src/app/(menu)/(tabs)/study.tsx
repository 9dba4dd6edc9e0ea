import type { ReactElement } from "react";

import { StudyScreen } from "@/src/lib/study/study-screen";

export default function StudyRoute(): ReactElement {
  return <StudyScreen />;
}
