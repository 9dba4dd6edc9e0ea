import { useStore } from "zustand";

import { createRequiredContext } from "@/src/lib/hooks/create-required-context";

import type { Session, SessionState } from "./session";

export const [SessionContext, useSession] = createRequiredContext<Session>("SessionContext");

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}
