import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

export interface PreviewOptions {
  /** The folder that holds the web build. */
  root: string;
  /** 0 picks a free port. */
  port: number;
  /** The IPv4 address that casts listen on. */
  castAddress: string;
}

export interface Preview {
  url: string;
  close(): Promise<void>;
}

const HOST = "127.0.0.1";

/** Serves the web build on loopback. Rejects with Node's own error when the port cannot be had. */
export async function startPreview({ root, port }: PreviewOptions): Promise<Preview> {
  const server = createServer(sirv(root, { single: true, etag: true, maxAge: 0 }));
  await once(server.listen(port, HOST), "listening");
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
