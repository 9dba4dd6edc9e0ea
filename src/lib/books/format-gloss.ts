import type { EntrySummary } from "@/src/lib/dictionary/entry-types";

/** The line below a headword in a list: "n. 路由器". */
export function formatGloss({ pos, shortGloss }: EntrySummary): string {
  return `${pos} ${shortGloss}`.trim();
}
