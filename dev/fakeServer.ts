import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

import { FakeAccounts } from "./fake-routes/fake-accounts";
import { FakeAudio } from "./fake-routes/fake-audio";
import { FakeBooks } from "./fake-routes/fake-books";
import { FakeCatalogue } from "./fake-routes/fake-catalogue";
import { FakeDaily } from "./fake-routes/fake-daily";
import { FakeFeedback } from "./fake-routes/fake-feedback";
import { FakeRecognition } from "./fake-routes/fake-recognition";
import {
  buildErrorResponse,
  type FakeHandler,
  type FakeRequest,
  type FakeResponse,
  type FakeRoutes,
} from "./fake-routes/fake-route";
import { FakeSuggestions } from "./fake-routes/fake-suggestions";
import { FakeTranslation } from "./fake-routes/fake-translation";

export type FakeServerMode = "normal" | "offline" | "timeout" | "unauthorized" | "serverError";

interface ReceivedRequest extends FakeRequest {
  /** The method and OpenAPI path, such as "GET /books/{book_id}". */
  route: string;
}

/** The API in memory, served through an axios adapter. `mode` switches it to a failure. */
export class FakeServer {
  mode: FakeServerMode = "normal";
  readonly requests: ReceivedRequest[] = [];
  readonly catalogue = new FakeCatalogue();
  readonly audio = new FakeAudio();
  readonly suggestions = new FakeSuggestions();
  readonly accounts = new FakeAccounts();
  readonly feedback = new FakeFeedback();
  readonly books = new FakeBooks();
  readonly daily = new FakeDaily();
  readonly translation = new FakeTranslation();
  readonly recognition = new FakeRecognition();
  /** A test may replace a handler. */
  readonly routes: FakeRoutes = {
    ...this.catalogue.routes,
    ...this.audio.routes,
    ...this.suggestions.routes,
    ...this.accounts.routes,
    ...this.feedback.routes,
    ...this.books.routes,
    ...this.daily.routes,
    ...this.translation.routes,
    ...this.recognition.routes,
  };

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.mode === "offline") throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    if (this.mode === "timeout") throw new AxiosError("Timeout exceeded", AxiosError.ETIMEDOUT);

    const { status = 200, headers = {}, body } = await this.handleRequest(config);
    const response = { status, statusText: "", headers, data: body, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    const { handler, request } = this.matchRoute(config);
    this.requests.push(request);
    switch (this.mode) {
      case "unauthorized":
        return buildErrorResponse(401, "invalid_token", "Please sign in again.");
      case "serverError":
        return buildErrorResponse(500, "internal_error", "The server failed. Try again.");
      default:
        return handler(request);
    }
  }

  private matchRoute(config: InternalAxiosRequestConfig): {
    handler: FakeHandler;
    request: ReceivedRequest;
  } {
    const { method = "get", headers } = config;
    const url = new URL(axios.getUri(config));
    const body: unknown = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const routes: Record<string, Record<string, FakeHandler | undefined>> = this.routes;

    for (const [path, handlers] of Object.entries(routes)) {
      const pathParameters = matchPath(path, url.pathname);
      const handler = handlers[method];
      if (pathParameters && handler) {
        const parameters = { ...Object.fromEntries(url.searchParams), ...pathParameters };
        const route = `${method.toUpperCase()} ${path}`;
        return { handler, request: { route, parameters, headers, body } };
      }
    }
    throw new Error(`FakeServer has no route for ${method} ${url.pathname}`);
  }
}

/** Returns the values of the `{placeholders}` in `template`, or null when `path` differs. */
function matchPath(template: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replaceAll(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(path);
  return match && { ...match.groups };
}
