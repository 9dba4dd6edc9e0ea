import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LookupSheet } from "@/src/lib/entry/sheet/lookup-sheet";
import type { LookupRequest } from "@/src/lib/lookup/lookup-request";

type LookupParameters = Partial<Record<keyof LookupRequest, string>>;

export default function LookupRoute(): ReactElement {
  const { text = "", offset = "0", ...parameters } = useLocalSearchParams<LookupParameters>();
  return <LookupSheet firstRequest={{ ...parameters, text, offset: Number(offset) }} />;
}
