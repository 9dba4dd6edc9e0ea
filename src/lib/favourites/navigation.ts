import { router } from "expo-router";

export function openWordListImport(): void {
  router.navigate("/import-words");
}
