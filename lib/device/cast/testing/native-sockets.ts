import { createServer } from "node:net";

const PIECE_BYTES = 1400;
const later = (work) => setTimeout(work, 0);

/**
 * react-native-tcp-socket's native module over Node's sockets, with the habits of its Android or
 * iOS source. What would throw in native code, and so end the app, is listed in `crashes`.
 */
export function fakeNativeSockets(emit) {
  const records = new Map();
  const failedServers = new Set();
  const fake = { platform: "android", records, crashes: [], hosts: [], module: null };
  const android = () => fake.platform === "android";
  let lastClient = 1_000_000;

  function find(id, call) {
    if (records.has(id)) return records.get(id);
    if (android()) fake.crashes.push(`${call}: no socket with id ${id}`);
    else later(() => emit("error", { id, error: `no client found with id ${id}` }));
  }

  function accept(serverId, socket) {
    const id = ++lastClient;
    records.set(id, socket);
    const connection = { localAddress: socket.localAddress, remoteAddress: socket.remoteAddress };
    emit("connection", { id: serverId, info: { id, connection } });
    socket.on("data", (bytes) => {
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        emit("data", { id, data: bytes.toString("base64", at, at + PIECE_BYTES) });
      }
    });
    socket.on("end", () => emit("end", { id }));
    // Android swallows read errors, so a reset raises no event, and its record stays.
    socket.on("error", (error) => android() || emit("error", { id, error: error.message }));
    socket.on("close", () => android() || forget(id));
  }

  function forget(id) {
    if (records.delete(id)) emit("close", { id });
  }

  function destroy(id) {
    later(() => {
      records.get(id)?.destroy();
      forget(id);
    });
  }

  fake.module = {
    addListener() {},
    removeListeners() {},
    setNoDelay: (id, on) => find(id, "setNoDelay")?.setNoDelay(on),

    listen(id, { host, port }) {
      fake.hosts.push(host);
      const refuse = (error) => later(() => emit("error", { id, error }));
      if (!android() && failedServers.has(id)) return refuse("socket is already connected");
      // Whatever was asked for, a test binds nothing but loopback.
      if (host !== "127.0.0.1") return refuse("Cannot assign requested address");
      const server = createServer({ allowHalfOpen: true }, (socket) => accept(id, socket));
      server.on("error", () => {
        failedServers.add(id);
        refuse(`${android() ? "bind failed: EADDRINUSE " : ""}Address already in use`);
      });
      server.listen(port, host, () => {
        records.set(id, server);
        emit("listening", { id, connection: { localAddress: host, localPort: port } });
      });
    },

    /** Leaves accepted sockets open. */
    close(id) {
      later(() => {
        find(id, "close")?.close();
        forget(id);
      });
    },

    /** Writes wait on a thread of their own, which closing does not wait for. */
    write(id, base64, msgId) {
      const socket = find(id, "write");
      const report = (error) => {
        emit("written", { id, msgId, err: error?.message });
        if (error) emit("error", { id, error: error.message });
      };
      if (socket) setTimeout(() => socket.write(Buffer.from(base64, "base64"), report), 2);
    },

    end: (id) => (android() ? destroy(id) : setTimeout(() => records.get(id)?.end(), 3)),
    destroy,
  };
  return fake;
}
