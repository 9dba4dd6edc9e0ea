import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";

import { ApiContext } from "@/src/lib/api/use-api";
import { SessionContext } from "@/src/lib/auth/use-session";
import { PackManagerContext } from "@/src/lib/packs/use-packs";
import { ServicesContext } from "@/src/lib/platform/services";
import { UserDataContext } from "@/src/lib/user-data/use-user-data";

import { AppearanceProvider } from "./appearance-provider";
import type { App } from "./load-app";

export function AppProviders({ app, children }: { app: App; children: ReactNode }): ReactElement {
  const userData = useStore(app.session.store, (state) => state.userData);
  return (
    <ServicesContext value={app.services}>
      <QueryClientProvider client={app.queryClient}>
        <ApiContext value={app.api}>
          <PackManagerContext value={app.packManager}>
            <SessionContext value={app.session}>
              <UserDataContext value={userData}>
                <AppearanceProvider>{children}</AppearanceProvider>
              </UserDataContext>
            </SessionContext>
          </PackManagerContext>
        </ApiContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
