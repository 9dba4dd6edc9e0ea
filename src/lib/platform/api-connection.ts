import type { CreateAxiosDefaults } from "axios";

import type { LocalFile } from "./append-file";

export type EventSocket = Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "send" | "close">;

export interface HttpConnection {
  baseUrl: string;
  adapter: CreateAxiosDefaults["adapter"];
}

export interface ApiConnection extends HttpConnection {
  openSocket: (url: string) => EventSocket;
  /** Adds a file on the device to a multipart form. */
  appendFile: (form: FormData, field: string, file: LocalFile) => Promise<void>;
}
