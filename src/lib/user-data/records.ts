import type { DateString } from "@/src/lib/dates/calendar";

export type Accent = "uk" | "us";
export type Grade = "know" | "vague" | "forgot";
type DailyKind = "word" | "translation";

/** The longest sentence, in code points, that a favourite keeps. */
export const MAX_SENTENCE_LENGTH = 500;

export interface Plan {
  id: string;
  bookId: string;
  newPerDay: number;
  /** Local time of day, "20:30". */
  reminderTime: string;
  startDate: DateString;
  status: "active" | "paused" | "done";
  deleted: boolean;
}

export interface CardState {
  planId: string;
  headword: string;
  entryId: string;
  stage: number;
  nextDue: DateString;
  lapses: number;
  /** Null until the first grade. */
  lastGrade: Grade | null;
  /** ISO time at which the user added the word to the plan; null for a word of the book. */
  addedAt: string | null;
}

/** The grades that one device recorded for one plan on one date. */
export interface StudyDay {
  planId: string;
  date: DateString;
  deviceId: string;
  newCount: number;
  reviewCount: number;
}

export interface Favourite {
  /** A UUID derived from `headword`, so that all devices agree on it. */
  id: string;
  entryId: string;
  headword: string;
  /** The sentence in which the word was tapped. */
  sentence: string | null;
  createdAt: string;
  deleted: boolean;
}

export interface DailyDone {
  date: DateString;
  kind: DailyKind;
  doneAt: string;
}

/** A setting that follows the account. It has no record until the user changes it. */
export type Preference =
  { name: "defaultAccent"; value: Accent } | { name: "fieldOrder"; value: string[] };

export interface RecordTypes {
  plans: Plan;
  cards: CardState;
  studyDays: StudyDay;
  favourites: Favourite;
  dailyDone: DailyDone;
  preferences: Preference;
}

export type CollectionName = keyof RecordTypes;

/** In the order of syncing: a plan precedes its cards. */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  "plans",
  "cards",
  "studyDays",
  "favourites",
  "dailyDone",
  "preferences",
];

export const KEY_GETTERS: { [Name in CollectionName]: (data: RecordTypes[Name]) => string } = {
  plans: (plan) => plan.id,
  cards: getCardKey,
  studyDays: getStudyDayKey,
  favourites: (favourite) => favourite.id,
  dailyDone: getDailyDoneKey,
  preferences: (preference) => preference.name,
};

export function getCardKey({ planId, headword }: Pick<CardState, "planId" | "headword">): string {
  return `${planId}/${headword}`;
}

export function getStudyDayKey(day: Pick<StudyDay, "planId" | "date" | "deviceId">): string {
  return `${day.planId}/${day.date}/${day.deviceId}`;
}

export function getDailyDoneKey({ date, kind }: Pick<DailyDone, "date" | "kind">): string {
  return `${date}/${kind}`;
}
