import { createHash } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";

import sirv from "sirv";

import { LENDER_PATH } from "@/lib/cast/lending";

import { createLender } from "./lender";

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

/** Allows by hash the scripts that stand in the build's own HTML. */
function inlineScriptsOf(root: string): string[] {
  // A browser hashes a script after it has made its line ends plain.
  const html = readFileSync(join(root, "index.html"), "utf8").replace(/\r\n?/g, "\n");
  return [...html.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, script = ""]) => `'sha256-${createHash("sha256").update(script).digest("base64")}'`,
  );
}

/** The app has inline styles, shows pictures from memory, and reads them in a WebAssembly worker. */
function policyFor(host: string, inlineScripts: string[]): string {
  return [
    "default-src 'self'",
    ["script-src 'self' 'wasm-unsafe-eval'", ...inlineScripts].join(" "),
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "worker-src 'self' blob:",
    `connect-src 'self' ws://${host} blob: data:`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join("; ");
}

/** The request's Host, if it is ours. A site that points its own name at loopback has another. */
function ownHost({ headers, socket }: IncomingMessage): string | undefined {
  const port = socket.localPort === 80 ? "" : `:${socket.localPort}`;
  return [HOST + port, `localhost${port}`].find((host) => host === headers.host);
}

/** Serves the web build on loopback. Rejects with Node's own error when the port cannot be had. */
export async function startPreview({ root, port, castAddress }: PreviewOptions): Promise<Preview> {
  const lender = createLender(castAddress);
  // It lists the root's files once and serves only those, so no path can lead outside.
  const serveFile = sirv(root, { single: true, etag: true, maxAge: 0 });
  const inlineScripts = inlineScriptsOf(root);

  const server = createServer((request, response) => {
    const host = ownHost(request);
    if (!host) return void response.writeHead(403).end(`Open the preview at ${HOST}.`);
    response.setHeader("Content-Security-Policy", policyFor(host, inlineScripts));
    response.setHeader("Cross-Origin-Resource-Policy", "same-origin");
    response.setHeader("X-Content-Type-Options", "nosniff");
    // Nothing here needs ranges, and sirv throws on one that runs backwards.
    delete request.headers.range;
    if (request.url !== LENDER_PATH) return serveFile(request, response);
    response.writeHead(200, { "Content-Type": "application/json", "Cache-Control": "no-store" });
    response.end(JSON.stringify(lender.info()));
  });

  server.on("upgrade", (request, socket, head) => {
    socket.on("error", () => socket.destroy());
    const host = ownHost(request);
    const [path, query] = (request.url ?? "").split("?");
    // Any site may open a WebSocket to loopback, but the browser says which site it is.
    const ours = host && request.headers.origin === `http://${host}` && path === LENDER_PATH;
    if (ours && lender.upgrade(request, new URLSearchParams(query), socket, head)) return;
    socket.end("HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n", () => socket.destroy());
  });

  await once(server.listen(port, HOST), "listening");
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      lender.close();
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
