import type { EventSocket } from "@/src/lib/platform/api-connection";

/** The app's end of a WebSocket. A test plays the server through the `emit` methods. */
export class FakeSocket implements EventSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {}

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.();
  }

  emitMessage(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    this.onclose?.({ code });
  }
}
