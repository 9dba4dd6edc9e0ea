import { expect } from "@playwright/test";

import { API_URL } from "./addresses";

/** The API answers before the workers have loaded their models, so the tests wait for those. */
export default async function waitForEngines(): Promise<void> {
  const fetchHealth = async () => (await fetch(`${API_URL}/health`)).json();
  await expect.poll(fetchHealth, { timeout: 120_000 }).toMatchObject({ status: "ok" });
}
