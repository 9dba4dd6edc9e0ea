import type { PlatformServices } from "@/src/lib/platform/services";

type BackHandler = PlatformServices["backHandler"];
type BackListener = Parameters<BackHandler["addEventListener"]>[1];

/** Android's back button, pressed by a test. */
export class FakeBackHandler implements BackHandler {
  private readonly listeners = new Set<BackListener>();

  addEventListener(_eventName: string, listener: BackListener): { remove: () => void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  pressBack(): void {
    [...this.listeners].at(-1)?.({ type: "hardwareBackPress", timeStamp: Date.now() });
  }
}
