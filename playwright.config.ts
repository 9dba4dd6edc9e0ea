import { defineConfig } from "@playwright/test";
import dotenv from "dotenv";
import which from "which";

import { buildSmtpEnvironment, CODE_DIRECTORY } from "./dev/node/sign-in-by-mail";
import {
  API_PORT,
  API_URL,
  METRO_PORT,
  METRO_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SMTP_PORT,
} from "./e2e/support/addresses";

dotenv.config({ path: [".env", "dev/development.env"], quiet: true });

const databaseUrl = new URL(String(process.env.DATABASE_URL));
databaseUrl.pathname += "_e2e";

/** The development settings, with a database, Redis keys and files of the tests' own. */
const serverEnvironment = {
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: "gewu-e2e:",
  DATA_DIRECTORY: "../.data/e2e",
  CORS_ORIGINS: PREVIEW_URL,
  TRANSLATION_MODEL_URL: "",
  // A real mail server in .env must never receive the tests' messages.
  ...buildSmtpEnvironment(SMTP_PORT),
};

const GEWU = "poetry -C server run gewu";
const commonServerOptions = {
  reuseExistingServer: !process.env.CI,
  // The first run imports all content and builds the packs.
  timeout: 600_000,
  gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
} as const;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  globalSetup: "./e2e/support/wait-for-engines.ts",
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    timezoneId: "Asia/Shanghai",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts", use: { locale: "en-US" } },
    ...["zh-CN", "en-US"].map((locale) => ({
      name: `screenshots-${locale}`,
      testDir: "e2e/screenshots",
      testMatch: "*.scenes.ts",
      use: { locale },
    })),
  ],
  webServer: [
    {
      ...commonServerOptions,
      command: `poetry -C server run python ../dev/smtp_server.py --port ${SMTP_PORT} --output-directory ../${CODE_DIRECTORY}`,
      port: SMTP_PORT,
    },
    {
      ...commonServerOptions,
      command: `${GEWU} prepare && concurrently --kill-others "${GEWU} worker" "${GEWU} serve --port ${API_PORT}"`,
      env: serverEnvironment,
      url: `${API_URL}/health`,
    },
    {
      ...commonServerOptions,
      command: `expo start --port ${METRO_PORT}`,
      // Otherwise Metro downloads React Native DevTools.
      env: { EXPO_UNSTABLE_HEADLESS: "1" },
      url: `${METRO_URL}/status`,
    },
    {
      ...commonServerOptions,
      command: `tsx dev/preview/server.ts --production --port ${PREVIEW_PORT} --metro-url ${METRO_URL} --api-url ${API_URL}`,
      // Requesting the bundle builds it before the first test starts.
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=false`,
    },
  ],
});
