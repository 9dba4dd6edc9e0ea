import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { getToday } from "@/src/lib/dates/use-today";
import { runInBackground } from "@/src/lib/log/log";
import { useServices } from "@/src/lib/platform/services";
import { openSession, SESSION_PATH } from "@/src/lib/study/navigation";
import { usePlanDecks } from "@/src/lib/study/plans/use-plans";
import { countDueCards, type PlanDeck } from "@/src/lib/study/rules/plan-progress";

import { listReminders } from "./reminder-schedule";
import { useNotificationPermission } from "./use-notification-permission";

/** Lets a burst of changes, such as the pages of a sync, cause one rebuild. */
const REBUILD_DEBOUNCE_MS = 500;

/** Keeps the review reminders in step with the user's plans. Call it once, inside the router. */
export function useReminders(): void {
  const { notifications } = useServices();
  const plans = usePlanDecks();
  usePermissionRequestAtFirstPlan(plans.length > 0);
  useReminderRebuilds(plans);
  useEffect(() => notifications.subscribeToTaps(() => openSession()), [notifications]);
}

function usePermissionRequestAtFirstPlan(hasPlans: boolean): void {
  const { requestPermission } = useNotificationPermission();
  const hadPlansRef = useRef(hasPlans);
  useEffect(() => {
    if (hasPlans && !hadPlansRef.current) requestPermission();
    hadPlansRef.current = hasPlans;
  }, [hasPlans, requestPermission]);
}

function useReminderRebuilds(plans: readonly PlanDeck[]): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const isGranted = useNotificationPermission().permission?.granted;
  const isStudying = usePathname() === SESSION_PATH;

  useEffect(() => {
    if (isGranted === undefined) return;

    async function rebuildReminders(): Promise<void> {
      const reminders = isGranted ? listReminders(plans, new Date()) : [];
      const scheduled = reminders.map(({ date, dueCount }) => ({
        date,
        title: t("reminders.title"),
        body: t("reminders.body", { count: dueCount }),
      }));
      await notifications.replaceScheduledNotifications(scheduled, t("reminders.channelName"));
      if (countDueCards(plans, getToday()) === 0)
        await notifications.dismissDeliveredNotifications();
    }

    let isUpToDate = false;
    function startRebuild(): void {
      isUpToDate = true;
      runInBackground("rebuild reminders", rebuildReminders());
    }

    // Every grade changes the counts, so a session waits until the user leaves it or the app.
    const timer = isStudying ? undefined : setTimeout(startRebuild, REBUILD_DEBOUNCE_MS);
    const subscription = AppState.addEventListener("change", (state) => {
      // The date or the time zone may have changed while the app was in the background.
      if (state === "active" || !isUpToDate) startRebuild();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [plans, isGranted, isStudying, notifications, t]);
}
