import type { ReactElement, ReactNode } from "react";

import type { CachedRequestState } from "@/src/lib/api/use-cached-request";
import { ErrorState } from "@/src/lib/components/error-state";
import { LoadingState } from "@/src/lib/components/loading-state";
import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";

/** A secondary screen that shows only a loading, empty or error state. */
export function StatusScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <TopBar />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

/** Replaces a screen whose request has no value yet. */
export function RequestStatusScreen({
  error,
  refresh,
}: Omit<CachedRequestState<unknown>, "value">): ReactElement {
  return (
    <StatusScreen>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState rowCount={8} />}
    </StatusScreen>
  );
}
