import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { CONTENT_QUERY_KEY } from "@/src/lib/api/use-cached-request";
import { useIsOnline } from "@/src/lib/hooks/use-is-online";
import { useServices } from "@/src/lib/platform/services";

import { openEventStream } from "./event-stream";
import type { SyncScheduler } from "./sync-scheduler";

/**
 * Syncs at launch and after sign-in, reconnecting or a return to the foreground. While the app is
 * online and in the foreground, it also follows the server's change notifications.
 */
export function useLiveUpdates(token: string | null, scheduler: SyncScheduler | null): void {
  const { apiConnection } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    // Also on leaving the foreground, where the timer of the latest edit may never fire.
    void scheduler?.requestSync();
    if (!isOnline || !isInForeground) return;
    return openEventStream(apiConnection, token, {
      onSyncNeeded: () => void scheduler?.requestSync(),
      onContentChanged: () => void queryClient.invalidateQueries({ queryKey: CONTENT_QUERY_KEY }),
    });
  }, [apiConnection, queryClient, token, scheduler, isOnline, isInForeground]);
}

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}
