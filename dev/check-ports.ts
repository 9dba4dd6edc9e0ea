// Stops `npm run dev` before its slow steps if one of its ports is taken.
import { createConnection } from "node:net";

const PORTS_BY_SERVICE = {
  "the API": 8000,
  "the development SMTP server": 8025,
  Metro: 8081,
  "the browser preview": 8082,
};

for (const [service, port] of Object.entries(PORTS_BY_SERVICE)) {
  const socket = createConnection({ host: "localhost", port });
  socket.on("connect", () => {
    console.error(`Port ${port}, which ${service} needs, is taken. Stop the program that uses it.`);
    process.exitCode = 1;
    socket.destroy();
  });
  // A refused connection means that the port is free.
  socket.on("error", () => socket.destroy());
}
