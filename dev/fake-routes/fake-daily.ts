import type { ApiSchemas } from "@/src/lib/api/api-client";
import { addCalendarDays, countDaysBetween, type DateString } from "@/src/lib/dates/calendar";

import type { FakeRoutes } from "./fake-route";

type UndatedItem = Omit<ApiSchemas["DailyItem"], "date">;

const WORD: UndatedItem = {
  kind: "word",
  fieldId: "it",
  headword: "netmask",
  entry: {
    entryId: "networks:netmask",
    ipaUk: "ˈnetmɑːsk",
    ipaUs: "ˈnetmæsk",
    pos: "n.",
    glossZh: "网络掩码；子网掩码",
    glossEn: null,
    isModelWritten: false,
    example: null,
  },
  sourceEn: null,
  targetZh: null,
  note: "掩码标出地址中属于网络的部分。",
};

const TRANSLATION: UndatedItem = {
  kind: "translation",
  fieldId: "biochemistry",
  headword: null,
  entry: null,
  sourceEn: "Enzymes speed up reactions.",
  targetZh: "酶能加快反应。",
  note: "表示能力的一般现在时可加“能”字。",
};

/** Publishes the same word and translation on every date but `unpublishedDates`. */
export class FakeDaily {
  unpublishedDates: DateString[] = [];

  readonly routes: FakeRoutes = {
    "/daily": {
      get: ({ parameters: { from = "", to = "" } }) => ({ body: this.listItems(from, to) }),
    },
  };

  private listItems(from: DateString, to: DateString): ApiSchemas["DailyItem"][] {
    const dayCount = countDaysBetween(from, to) + 1;
    return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(from, offset))
      .filter((date) => !this.unpublishedDates.includes(date))
      .flatMap((date) => [WORD, TRANSLATION].map((item) => ({ ...item, date })));
  }
}
