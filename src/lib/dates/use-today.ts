import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { type DateString, toDateString } from "./calendar";

export function getToday(): DateString {
  return toDateString(new Date());
}

/** The device's calendar date, recomputed at midnight and on return to the foreground. */
export function useToday(): DateString {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}

function subscribeToDateChanges(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
    listener();
  }

  checkDate();
  const subscription = AppState.addEventListener("change", checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
