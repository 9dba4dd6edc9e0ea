import { buildErrorResponse } from "@/dev/fake-routes/fake-route";
import { FakeServer } from "@/dev/fakeServer";

import { createApiClient } from "./api-client";
import { describeError } from "./describe-error";

function connectToFakeServer(response = { body: [] }) {
  const server = new FakeServer();
  server.routes["/fields"] = { get: () => response };
  const api = createApiClient({ baseUrl: "http://api.test", adapter: server.adapter }, () => "zh");
  return { server, api };
}

test("every request has the 15 s timeout", async () => {
  const { api } = connectToFakeServer();

  const response = await api.get("/fields");

  expect(response.config.timeout).toBe(15_000);
});

test("every request names the app's language", async () => {
  const { server, api } = connectToFakeServer();

  await api.get("/fields");

  expect(server.requests[0].headers.get("Accept-Language")).toBe("zh");
});

test("an absolute URL cannot leave the API's origin", () => {
  const { api } = connectToFakeServer();

  expect(new URL(api.getUri({ url: "https://other.test/fields" })).origin).toBe("http://api.test");
});

test.each([
  ["offline", "offline"],
  ["timeout", "timeout"],
  ["unauthorized", "unauthorized"],
  ["serverError", "server"],
])("server mode %s rejects with error kind %s", async (mode, expectedKind) => {
  const { server, api } = connectToFakeServer();
  server.mode = mode;

  await expect(api.get("/fields")).rejects.toMatchObject({ kind: expectedKind });
});

test("a validation error is described in the server's words", async () => {
  const { api } = connectToFakeServer(buildErrorResponse(422, "too_long", "文本过长。"));

  expect(await api.get("/fields").catch(describeError)).toBe("文本过长。");
});

test("a request without a network is described as needing a connection", async () => {
  const { server, api } = connectToFakeServer();
  server.mode = "offline";

  expect(await api.get("/fields").catch(describeError)).toBe("Needs connection");
});
