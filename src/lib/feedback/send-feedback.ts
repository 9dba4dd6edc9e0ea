import type { ApiClient } from "@/src/lib/api/api-client";
import type { ApiConnection } from "@/src/lib/platform/api-connection";

import { type Draft, getReportedHeadword } from "./draft";

export async function sendFeedback(
  api: ApiClient,
  { appendFile }: ApiConnection,
  draft: Draft,
  screenshotUri: string | null,
): Promise<void> {
  const form = new FormData();
  form.append("category", draft.category);
  form.append("text", draft.text.trim());
  const headword = getReportedHeadword(draft);
  if (headword) form.append("headword", headword);
  if (screenshotUri) {
    const file = { uri: screenshotUri, name: "screenshot.jpg", type: "image/jpeg" };
    await appendFile(form, "screenshot", file);
  }
  await api.post("/feedback", form);
}
