import { randomBytes } from "node:crypto";

import { startCastServer } from "@/lib/cast/server";

/** A server with a caster whose "conversion" is upper case. `show` stands for typing on the phone. */
export async function startTestCast(device, where) {
  let shown = { input: "", output: "नमस्ते दुनिया", direction: "k2u", variant: "010", kept: [] };
  const seen = { viewers: 0, failures: [], revisions: [], seq: null };
  const caster = {
    shown: () => shown,
    look: () => ({ language: "en", accent: { h: 180, s: 55, l: 24 } }),
    revise({ replaced, ...draft }) {
      seen.revisions.push({ replaced, ...draft });
      shown = { ...shown, ...draft, output: draft.input.toUpperCase() };
    },
    beforeRequest() {},
    onPublished: (seq) => (seen.seq = seq),
    onViewers: (count) => (seen.viewers = count),
    onFailure: (cause) => seen.failures.push(cause),
  };
  const full = { randomBytes, listensInBackground: true, ...device };
  const server = await startCastServer(full, where, caster);
  server.publish();
  return {
    ...server,
    seen,
    caster,
    authority: `${where.host}:${server.port}`,
    show(change) {
      shown = { ...shown, ...change };
      server.publish();
    },
  };
}
