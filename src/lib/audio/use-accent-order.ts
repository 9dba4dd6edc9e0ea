import type { Accent } from "@/src/lib/user-data/records";
import { useDefaultAccent } from "@/src/lib/user-data/use-preferences";

/** Both accents, the user's default first. */
export function useAccentOrder(): Accent[] {
  return useDefaultAccent() === "uk" ? ["uk", "us"] : ["us", "uk"];
}
