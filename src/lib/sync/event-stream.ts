import { z } from "zod";

import type { ApiConnection, EventSocket } from "@/src/lib/platform/api-connection";

import { computeBackoffMs } from "./backoff";

const INVALID_TOKEN_CLOSE_CODE = 4401;

const messageSchema = z.object({ type: z.string() });

interface EventHandlers {
  onSyncNeeded: () => void;
  onContentChanged: () => void;
}

/** Listens to `WS /events`, reconnecting with backoff. Returns a function that stops it. */
export function openEventStream(
  connection: ApiConnection,
  token: string | null,
  { onSyncNeeded, onContentChanged }: EventHandlers,
): () => void {
  const url = `${connection.baseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/events`;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let socket = openSocket();

  function openSocket(): EventSocket {
    const newSocket = connection.openSocket(url);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ token }));
    newSocket.onmessage = ({ data }) => handleMessage(String(data));
    newSocket.onclose = ({ code }) => handleClose(code);
    return newSocket;
  }

  function handleMessage(text: string): void {
    const { type } = messageSchema.parse(JSON.parse(text));
    const hasReconnected = failureCount > 0;
    failureCount = 0;
    // Records may have changed before the stream was ready.
    if (type === "ready" || type === "sync") onSyncNeeded();
    // The server does not repeat the notifications that were missed while disconnected.
    if (type === "content" || hasReconnected) onContentChanged();
  }

  function handleClose(code: number): void {
    // The sync gets a 401, which is handled in one place.
    if (code === INVALID_TOKEN_CLOSE_CODE) onSyncNeeded();
    timer = setTimeout(() => (socket = openSocket()), computeBackoffMs(++failureCount));
  }

  return () => {
    clearTimeout(timer);
    socket.onclose = null;
    socket.close();
  };
}
