import { FakeAccounts } from "@/dev/fake-routes/fake-accounts";

import { openEventStream } from "./event-stream";

const NETWORK_FAILURE_CLOSE_CODE = 1006;

beforeEach(() => jest.useFakeTimers());

function openStream() {
  const { sockets, openSocket } = new FakeAccounts();
  const handlers = { onSyncNeeded: jest.fn(), onContentChanged: jest.fn() };
  const closeStream = openEventStream(
    { baseUrl: "https://api.test/", openSocket },
    "secret",
    handlers,
  );
  return { sockets, handlers, closeStream };
}

test("the token is sent in the first message and not in the URL", () => {
  const { sockets } = openStream();

  sockets[0].emitOpen();

  expect(sockets).toMatchObject([
    { url: "wss://api.test/events", sentMessages: [{ token: "secret" }] },
  ]);
});

test.each([
  ["ready", "onSyncNeeded"],
  ["sync", "onSyncNeeded"],
  ["content", "onContentChanged"],
])("a %s message calls %s", (type, handlerName) => {
  const { sockets, handlers } = openStream();

  sockets[0].emitMessage({ type });

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});

test("a revoked token triggers a sync, which reports it", () => {
  const { sockets, handlers } = openStream();

  sockets[0].emitClose(4401);

  expect(handlers.onSyncNeeded).toHaveBeenCalledTimes(1);
});

test("a lost connection is opened again", () => {
  const { sockets } = openStream();

  sockets[0].emitClose(NETWORK_FAILURE_CLOSE_CODE);
  jest.runAllTimers();

  expect(sockets).toHaveLength(2);
});

test("content is requested again after a reconnection", () => {
  const { sockets, handlers } = openStream();
  sockets[0].emitClose(NETWORK_FAILURE_CLOSE_CODE);
  jest.runAllTimers();

  sockets[1].emitMessage({ type: "ready" });

  expect(handlers.onContentChanged).toHaveBeenCalledTimes(1);
});

test("a closed stream does not reconnect", () => {
  const { sockets, closeStream } = openStream();

  closeStream();
  sockets[0].emitClose(NETWORK_FAILURE_CLOSE_CODE);
  jest.runAllTimers();

  expect(sockets).toMatchObject([{ isClosed: true }]);
});
