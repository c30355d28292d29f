import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, beforeAll, describe, expect, test } from "@jest/globals";
import { WebSocket } from "ws";

import { castContract } from "@/lib/cast/testing/contract";
import { dial, freePort, LOOPBACK, occupy, until } from "@/lib/cast/testing/http";
import { startTestCast } from "@/lib/cast/testing/test-cast";
import { borrowListener } from "@/lib/device/cast/borrowed-sockets";

import { startPreview } from "./server";

const folder = mkdtempSync(join(tmpdir(), "preview-"));
const root = join(folder, "web");
const channels = [];
let preview, port;

function connect(path, options = { origin: preview.url }) {
  const channel = new WebSocket(`ws://${LOOPBACK}:${port}${path}`, options);
  channels.push(channel);
  return channel;
}

async function get(path, headers) {
  const client = await dial(port);
  const reply = await client.ask(path, { Connection: "close", ...headers });
  await client.closed;
  return reply;
}

beforeAll(async () => {
  mkdirSync(root);
  writeFileSync(join(root, "index.html"), "the app");
  writeFileSync(join(folder, "outside.txt"), "not for the web");
  preview = await startPreview({ root, port: 0, castAddress: LOOPBACK });
  port = Number(new URL(preview.url).port);
});

afterAll(async () => {
  await preview.close();
  rmSync(folder, { recursive: true });
});

test("serves the app at any route, under a policy that names no other host", async () => {
  const { body, headers } = await get("/cast");
  expect(body).toBe("the app");
  expect(headers["content-security-policy"]).toMatch(/^default-src 'self'/);
  expect(headers["access-control-allow-origin"]).toBeUndefined();
});

test.each(["/../outside.txt", "/%2e%2e/outside.txt", "/..%2foutside.txt"])(
  "does not serve %s",
  async (path) => expect((await get(path)).body).not.toContain("not for the web"),
);

test("survives a range that runs backwards", async () => {
  expect((await get("/", { Range: "bytes=5-2" })).body).toBe("the app");
});

test("answers to its own names only", async () => {
  expect((await get("/", { Host: `localhost:${port}` })).status).toBe(200);
  expect((await get("/", { Host: `other.test:${port}` })).status).toBe(403);
  expect((await get("/cast-sockets", { Host: `other.test:${port}` })).status).toBe(403);
});

test.each(["0.0.0.0", "", "localhost", "::"])("will not cast on '%s'", async (castAddress) => {
  await expect(startPreview({ root, port: 0, castAddress })).rejects.toThrow("one interface");
});

describe("the channel that lends a port", () => {
  const path = (host = LOOPBACK, lent = 20_000) => `/cast-sockets?host=${host}&port=${lent}`;
  const rebound = () => ({ origin: `http://a.test:${port}`, headers: { Host: `a.test:${port}` } });

  test.each([
    ["another site", () => connect(path(), { origin: "http://other.test" })],
    ["another port of this host", () => connect(path(), { origin: `http://${LOOPBACK}:1` })],
    ["no origin", () => connect(path(), {})],
    ["a name pointed at loopback", () => connect(path(), rebound())],
    ["another address", () => connect(path("127.0.0.2"))],
    ["a privileged port", () => connect(path(LOOPBACK, 80))],
  ])("refuses %s", async (_name, open) => {
    const [error] = await once(open(), "error");
    expect(error.message).toContain("403");
  });

  test.each([
    ["the page goes", (channel) => channel.terminate()],
    ["the page talks nonsense", (channel) => channel.send("{")],
  ])("frees the port and its links when %s", async (_name, leave) => {
    const where = { host: LOOPBACK, firstPort: await freePort() };
    const cast = await startTestCast({ listen: borrowListener(connect) }, where);
    const pc = await dial(cast.port);
    await pc.ask("/");
    leave(channels.at(-1));
    await pc.closed;
    (await occupy(cast.port)).close();
    await until(() => cast.seen.failures.length > 0);
    expect(cast.seen.failures).toEqual(["The preview is no longer running"]);
    await cast.stop();
  });
});

describe("a cast on lent sockets", () =>
  castContract(borrowListener(connect), () =>
    until(() => channels.every(({ readyState }) => readyState === WebSocket.CLOSED)),
  ));
