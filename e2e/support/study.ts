import type { Page } from "@playwright/test";

import { buildCard } from "@/dev/fixtures/study-records";
import type { DateString } from "@/src/lib/dates/calendar";
import { serializeEnvelope } from "@/src/lib/storage/key-value-storage";
import type { CardState } from "@/src/lib/user-data/records";
import { SIGNED_OUT_NAMESPACE } from "@/src/lib/user-data/user-data";

import { API_URL } from "./addresses";

type CollectionName = "plans" | "cards" | "study-days" | "favourites" | "daily-done";

/** Starts the page's clock at 10:00 on `date`, in the tests' time zone. */
export async function setDeviceDate(page: Page, date: DateString): Promise<void> {
  await page.clock.setSystemTime(`${date}T10:00:00+08:00`);
}

/** Gives the signed-out user `records`. The app reads them at its next launch. */
export async function storeRecords(
  page: Page,
  name: CollectionName,
  records: object[],
): Promise<void> {
  const items = records.map((record) => ({ ...record, updatedAt: 1, isPending: true }));
  await page.evaluate(({ key, text }) => localStorage.setItem(key, text), {
    key: getShardKey(name),
    text: serializeEnvelope({ items }),
  });
}

export function readRecords(page: Page, name: CollectionName): Promise<object[]> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)).items, getShardKey(name));
}

/** Returns a learned card for each word of a published book, in order. */
export async function fetchBookCards(page: Page, bookId: string): Promise<CardState[]> {
  const { items } = await (await page.request.get(`${API_URL}/books/${bookId}`)).json();
  return items.map(({ headword, entryId }) => buildCard(headword, { entryId }));
}

function getShardKey(name: CollectionName): string {
  return `${SIGNED_OUT_NAMESPACE}/${name}/0`;
}
