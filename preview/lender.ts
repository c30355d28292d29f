import type { IncomingMessage } from "node:http";
import { networkInterfaces } from "node:os";
import type { Duplex } from "node:stream";

import { WebSocketServer, type WebSocket } from "ws";

import { isOneAddress } from "@/lib/cast/address";
import type { Link, ListenerEvents } from "@/lib/cast/device";
import { borrowerMessage, type LenderInfo, type LenderMessage } from "@/lib/cast/lending";
import { causeOf } from "@/lib/cast/ports";

import { listenOnNode } from "./node-sockets";

const MESSAGE_BYTES = 4 * 1024 * 1024;
/** While the page is this far behind, a link that sends more is dropped. */
const BACKLOG_BYTES = 16 * 1024 * 1024;

const ownAddresses = () => Object.values(networkInterfaces()).flatMap((list) => list ?? []);

/** Relays one listener to the page. The port and its links are freed when the channel closes. */
function lend(channel: WebSocket, host: string, port: number) {
  const links = new Map<number, Link>();
  const tell = (message: LenderMessage) => channel.send(JSON.stringify(message));
  const failed = (cause: unknown) => tell({ type: "failed", cause: causeOf(cause) });
  let lastLink = 0;

  const accept: ListenerEvents["accept"] = (accepted) => {
    const link = ++lastLink;
    links.set(link, accepted);
    tell({ type: "accepted", link, peer: accepted.peer });
    return {
      data(bytes) {
        if (channel.bufferedAmount > BACKLOG_BYTES) return accepted.close();
        tell({ type: "data", link, bytes: bytes.toString("base64") });
      },
      ended: () => tell({ type: "ended", link }),
      closed: () => links.delete(link) && tell({ type: "closed", link }),
    };
  };

  const listening = listenOnNode(host, port, { accept, failed });
  listening.then(() => tell({ type: "listening" }), failed);
  const unlisten = () => listening.then((listener) => listener.close()).catch(() => {});

  function obey(text: string) {
    const message = borrowerMessage.parse(JSON.parse(text));
    if (message.type === "unlisten") return unlisten().then(() => tell({ type: "unlistened" }));
    const { link } = message;
    if (message.type === "close") return links.get(link)?.close();
    const bytes = Buffer.from(message.bytes, "base64");
    links.get(link)?.write(bytes, () => tell({ type: "written", link }));
  }

  channel.on("message", (data) => {
    try {
      void obey(String(data));
    } catch {
      channel.terminate();
    }
  });
  channel.on("error", () => channel.terminate());
  channel.on("close", async () => {
    await unlisten();
    for (const link of links.values()) link.close();
  });
}

/** Lends listeners on `castAddress`, and on no other address. */
export function createLender(castAddress: string) {
  if (!isOneAddress(castAddress)) {
    throw new Error(`Casts need the IPv4 address of one interface, not "${castAddress}".`);
  }
  const channels = new WebSocketServer({ noServer: true, maxPayload: MESSAGE_BYTES });
  const isolated = ownAddresses().every(({ internal }) => internal);

  return {
    info(): LenderInfo {
      const present =
        castAddress.startsWith("127.") || ownAddresses().some((it) => it.address === castAddress);
      return { address: present ? castAddress : null, isolated };
    },

    /** Takes over a request whose sender has been checked. Returns false if it asks for too much. */
    upgrade(request: IncomingMessage, query: URLSearchParams, socket: Duplex, head: Buffer) {
      const port = Number(query.get("port"));
      const unprivileged = Number.isInteger(port) && port >= 1024 && port <= 65_535;
      if (query.get("host") !== castAddress || !unprivileged) return false;
      channels.handleUpgrade(request, socket, head, (channel) => lend(channel, castAddress, port));
      return true;
    },

    close: () => channels.clients.forEach((channel) => channel.terminate()),
  };
}
