import type { ReactElement } from "react";

import { FieldChips } from "@/src/lib/search/field-chips";
import { TranslateScreen } from "@/src/lib/translation/translate-screen";

export default function TranslateRoute(): ReactElement {
  return <TranslateScreen fieldChips={<FieldChips />} />;
}
