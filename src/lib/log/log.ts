import { create } from "zustand";

const MAX_LINE_COUNT = 200;

/** The log stays in memory. It leaves the device only when the user copies it. */
export const useLogLines = create<readonly string[]>(() => []);

/** Records that `operation` failed. `operation` must not contain the user's text. */
export function logError(operation: string, error: unknown): void {
  const line = `${new Date().toISOString()} ${operation}: ${formatError(error)}`;
  useLogLines.setState((lines) => [...lines, line].slice(-MAX_LINE_COUNT), true);
}

/** Lets `promise` settle without a caller waiting for it, and logs a rejection. */
export function runInBackground(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(operation, error));
}

function formatError(error: unknown): string {
  return error instanceof Error && error.cause !== undefined
    ? `${String(error)} (caused by ${formatError(error.cause)})`
    : String(error);
}
