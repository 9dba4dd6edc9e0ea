// Serves the browser preview: our page for navigations, and Metro for everything else.
import { createProxyServer } from "httpxy";
import { readFileSync } from "node:fs";
import { createServer } from "node:http";
import type { Socket } from "node:net";
import { parseArgs } from "node:util";

const { values: options } = parseArgs({
  options: {
    port: { type: "string", default: "8082" },
    "metro-url": { type: "string", default: "http://localhost:8081" },
    "api-url": { type: "string", default: "http://localhost:8000" },
    production: { type: "boolean", default: false },
  },
});

const bundleUrl = `/dev/preview/index.bundle?platform=web&dev=${!options.production}`;
const page = readFileSync("dev/preview/index.html", "utf8")
  .replace("%API_BASE_URL%", options["api-url"])
  .replace("%BUNDLE_URL%", bundleUrl);
const metro = createProxyServer({ target: options["metro-url"] });

const server = createServer((request, response) => {
  if (request.headers.accept?.includes("text/html")) {
    response.setHeader("Content-Type", "text/html; charset=utf-8").end(page);
  } else {
    metro.web(request, response).catch(() => response.destroy());
  }
});
server.on("upgrade", (request, socket: Socket, head: Buffer) => {
  metro.ws(request, socket, {}, head).catch(() => socket.destroy());
});
server.listen(Number(options.port), "127.0.0.1", () => {
  console.log(`Browser preview: http://localhost:${options.port}`);
});
