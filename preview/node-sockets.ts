import { once } from "node:events";
import { createServer } from "node:net";

import type { Listen } from "@/lib/cast/device";

export const listenOnNode: Listen = async (host, port, { accept, failed }) => {
  const server = createServer({ noDelay: true, allowHalfOpen: true }, (socket) => {
    const events = accept({
      peer: socket.remoteAddress ?? "",
      write: (bytes, written) => void socket.write(bytes, (error) => error || written()),
      close: () => void socket.destroy(),
    });
    socket.on("data", events.data).on("end", events.ended);
    socket.on("error", events.closed).on("close", events.closed);
  });
  await once(server.listen(port, host), "listening");

  // The port is free as soon as `close` returns. Its callback would wait for every link too.
  const close = async () => void server.close();
  server.on("error", (error) => {
    void close();
    failed(error.message);
  });
  return { close };
};
