import { test as base, type BrowserContext, expect } from "@playwright/test";

// Chromium itself logs every refused or failed request, and tests cause those on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Returns a list that receives the errors and warnings of every page of `context`. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on("weberror", (webError) => problems.push(String(webError.error().stack)));
  context.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
  });
  return problems;
}

/** Playwright's `test`, which also fails on any error or warning in the browser console. */
export const test = base.extend({
  context: async ({ context }, provide) => {
    const problems = collectConsoleProblems(context);
    await provide(context);
    expect(problems, "browser console").toEqual([]);
  },
});

export { expect };
