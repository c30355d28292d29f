import { parseReply, requestText } from "./http";
import { castStandIn } from "./stand-in";
import { startTestCast } from "./test-cast";

/** Sends one request to a stand-in's listener, and returns the reply if it comes at once. */
export function askOnce(device, port, path, { peer, ...options } = {}) {
  const pc = device.connect(port, peer);
  pc.send(requestText(`${device.listeners.get(port).host}:${port}`, path, options));
  return pc.replies[0] && parseReply(pc.replies[0]);
}

/** A cast with no sockets, and the cookie of a browser that has given its code. */
export async function startMemoryCast() {
  const device = castStandIn();
  const cast = await startTestCast(device, { host: device.address, firstPort: 8765 });
  const ask = (path, options) => askOnce(device, cast.port, path, options);
  return {
    ...cast,
    device,
    ask,
    Cookie: ask(`/?code=${cast.code}`, { Connection: "close" }).cookie,
    connect: (peer) => device.connect(cast.port, peer),
    text: (path, options) => requestText(cast.authority, path, options),
  };
}

export const statusesOf = (pc) => pc.replies.map((bytes) => parseReply(bytes).status);
