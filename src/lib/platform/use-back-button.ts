import { useEffect, useEffectEvent } from "react";

import { useServices } from "./services";

/** While the component is mounted, Android's back button calls `callback` and does not navigate. */
export function useBackButton(callback: () => void): void {
  const { backHandler } = useServices();
  const onBackPress = useEffectEvent(callback);
  useEffect(() => {
    const subscription = backHandler.addEventListener("hardwareBackPress", () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler]);
}
