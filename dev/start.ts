// Runs every process of the development stack until Ctrl-C, or until one of them fails.
import concurrently from "concurrently";
import dotenv from "dotenv";
import { PassThrough } from "node:stream";

dotenv.config({ path: [".env", "dev/development.env"], quiet: true });

// Ctrl-C reaches each process twice, from the terminal and from concurrently. Uvicorn answers the
// second with a traceback, so the output ends at the first.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once("SIGINT", () => outputStream.unpipe());

const { result } = concurrently(
  [
    // The API listens on all interfaces, as Metro does, so that a phone can reach it.
    { name: "api", command: "poetry run gewu serve --host 0.0.0.0", cwd: "server" },
    { name: "worker", command: "poetry run gewu worker", cwd: "server" },
    { name: "model", command: "poetry run gewu download-translation-model", cwd: "server" },
    { name: "smtp", command: "poetry run python ../dev/smtp_server.py --port 8025", cwd: "server" },
    { name: "metro", command: "expo start --port 8081" },
    { name: "preview", command: "node --import tsx dev/preview/server.ts" },
  ],
  { killOthersOn: "failure", prefixColors: "auto", outputStream },
);

// concurrently has already printed which process failed.
result.catch(() => (process.exitCode = 1));
