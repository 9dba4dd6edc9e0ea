import { router } from "expo-router";
import { useEffect } from "react";

import { useSession } from "./use-session";

/** Opens sign-in at the moment that the server refuses the token, and not again at later launches. */
export function useSignInPrompt(): void {
  const { store } = useSession();
  useEffect(
    () =>
      store.subscribe(({ account }, previous) => {
        if (account?.token === null && previous.account?.token) router.navigate("/sign-in");
      }),
    [store],
  );
}
