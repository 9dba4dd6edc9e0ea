import type { KeyValueStorage } from "@/src/lib/storage/key-value-storage";

import { RecordCollection } from "./record-collection";
import {
  type CardState,
  type DailyDone,
  type Favourite,
  getCardKey,
  getDailyDoneKey,
  getStudyDayKey,
  type Plan,
  type Preference,
  type StudyDay,
} from "./records";

export const SIGNED_OUT_NAMESPACE = "users/signed-out";

export interface DeviceContext {
  /** Stable across launches and accounts, and never shared by two phones. */
  deviceId: string;
  /** Returns epoch milliseconds, corrected to the server's clock where that is known. */
  getNow: () => number;
}

/** Everything that belongs to one account, or to the signed-out user. */
export interface UserData extends DeviceContext {
  /** The prefix of this user's storage keys, including unsynced values such as histories. */
  namespace: string;
  plans: RecordCollection<Plan>;
  cards: RecordCollection<CardState>;
  studyDays: RecordCollection<StudyDay>;
  favourites: RecordCollection<Favourite>;
  dailyDone: RecordCollection<DailyDone>;
  preferences: RecordCollection<Preference>;
}

const SHARD_CAPACITY = 200;
// A favourite's sentence makes it several times larger than any other record.
const FAVOURITE_SHARD_CAPACITY = 40;

export async function loadUserData(
  storage: KeyValueStorage,
  namespace: string,
  { deviceId, getNow }: DeviceContext,
): Promise<UserData> {
  function loadCollection<Data>(
    name: string,
    getKey: (data: Data) => string,
    shardCapacity = SHARD_CAPACITY,
  ): Promise<RecordCollection<Data>> {
    const keyPrefix = `${namespace}/${name}/`;
    return RecordCollection.load({ storage, keyPrefix, shardCapacity, getKey, getNow });
  }

  const [plans, cards, studyDays, favourites, dailyDone, preferences] = await Promise.all([
    loadCollection<Plan>("plans", (plan) => plan.id),
    loadCollection<CardState>("cards", getCardKey),
    loadCollection<StudyDay>("study-days", getStudyDayKey),
    loadCollection<Favourite>("favourites", (favourite) => favourite.id, FAVOURITE_SHARD_CAPACITY),
    loadCollection<DailyDone>("daily-done", getDailyDoneKey),
    loadCollection<Preference>("preferences", (preference) => preference.name),
  ]);
  return {
    namespace,
    deviceId,
    getNow,
    plans,
    cards,
    studyDays,
    favourites,
    dailyDone,
    preferences,
  };
}
