import { FakeSharedText } from "@/dev/fakes/fake-shared-text";
import type { SharedText } from "@/src/lib/platform/shared-text";

/** Opening /share?text=… stands in for a share from another app. */
export function createBrowserSharedText(): SharedText {
  return new FakeSharedText(new URLSearchParams(location.search).get("text") ?? "");
}
