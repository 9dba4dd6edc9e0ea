import { useQueryLifecycle } from "./use-query-lifecycle";

/** Runs the work that belongs to no screen. Its renders do not reach the screens. */
export function BackgroundTasks(): null {
  useQueryLifecycle();
  return null;
}
