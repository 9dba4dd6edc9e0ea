import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FieldPacksScreen } from "@/src/lib/settings/offline-packs/field-packs-screen";

export default function FieldPacksRoute(): ReactElement {
  const { fieldId } = useLocalSearchParams<{ fieldId: string }>();
  return <FieldPacksScreen fieldId={fieldId} />;
}
