import { readFile } from "node:fs/promises";
import path from "node:path";

import { type ApiClient, type ApiSchemas, createApiClient } from "@/src/lib/api/api-client";

/** The `--output-directory` that tests and benchmarks give to dev/smtp_server.py. */
export const CODE_DIRECTORY = ".data/sign-in-codes";

/** The variables that point the API at dev/smtp_server.py. */
export function buildSmtpEnvironment(port: number): Record<string, string> {
  return {
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(port),
    SMTP_SECURITY: "none",
    SMTP_USERNAME: "",
  };
}

export function createEmailAddress(): string {
  return `lin.${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the latest code that the development SMTP server has received for `email`. */
export function readSignInCode(email: string): Promise<string> {
  return readFile(path.join(CODE_DIRECTORY, email), "utf8");
}

/** Signs in as a user does, and returns a client that sends the new token. */
export async function signInByMail(baseUrl: string, email: string): Promise<ApiClient> {
  const api = createApiClient({ baseUrl, adapter: "http" }, () => "en");
  await api.post("/auth/code", { email });
  const code = await readSignInCode(email);
  const { data } = await api.post<ApiSchemas["VerifyResponse"]>("/auth/verify", { email, code });
  api.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return api;
}
