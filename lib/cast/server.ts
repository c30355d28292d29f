import { createAccess } from "./access";
import type { Answer } from "./connection";
import { createConnectionPool } from "./connection-pool";
import type { CastDevice, Listener, ListenerEvents } from "./device";
import { createFeed, type Shown } from "./feed";
import { createPages, type PageLook } from "./page";
import { listenNear } from "./ports";
import { refusal } from "./reply";
import type { Request } from "./request-reader";
import type { Revision } from "./revision";
import { route, type Site } from "./routes";
import { createViewers } from "./viewers";

/** The app's side of a cast. */
export interface Caster {
  /** What the phone shows, with any conversion finished. */
  shown(): Shown;
  look(): PageLook;
  revise(revision: Revision): void;
  /** Runs before each request, and may stop the cast: timers cannot be relied on for that. */
  beforeRequest(): void;
  onPublished(seq: number): void;
  onViewers(count: number): void;
  onFailure(cause: string): void;
}

export interface Permissions {
  /** Anyone on the network may read without the code. */
  open: boolean;
  /** Those who have the code may change the input. */
  typing: boolean;
}

export const PRIVATE: Permissions = { open: false, typing: false };

export type CastServer = Awaited<ReturnType<typeof startCastServer>>;

const SWEEP_MS = 1000;
const ENDED: Answer = { reply: refusal(410, "The cast has ended.") };
const NOT_YET: Answer = { reply: refusal(503) };

export async function startCastServer(
  device: Pick<CastDevice, "listen" | "listensInBackground" | "randomBytes">,
  { host, firstPort }: { host: string; firstPort: number },
  caster: Caster,
) {
  const feed = createFeed(caster.shown());
  const viewers = createViewers((count) => stopped || caster.onViewers(count));
  const pool = createConnectionPool(respond);
  let permissions = PRIVATE;
  let site: Site | undefined;
  let away = false;
  let stopped = false;
  let revising = false;

  function respond(request: Request, peer: string): Answer {
    if (!stopped) caster.beforeRequest();
    if (stopped) return ENDED;
    const answer = site ? route(site, request, peer) : NOT_YET;
    // In the background no timer would end the hold.
    return away ? { ...answer, holdMs: 0 } : answer;
  }

  function publish() {
    if (revising || stopped) return;
    if (feed.publish(caster.shown(), permissions.typing)) pool.releaseHeld();
    caster.onPublished(feed.current().seq);
  }

  /** Viewers see a revision whole, never its new direction with its old text. */
  function revise(revision: Revision) {
    revising = true;
    try {
      caster.revise(revision);
    } finally {
      revising = false;
    }
    publish();
  }

  const events: ListenerEvents = {
    accept(link) {
      const linkEvents = pool.accept(link);
      // It was on its way in as the listener closed.
      if (stopped) linkEvents.closed();
      return linkEvents;
    },
    failed: (cause) => stopped || caster.onFailure(cause),
  };

  const bound = await listenNear(device.listen, host, firstPort, events);
  const { port } = bound;
  let listener: Listener | null = bound.listener;

  async function closeListener() {
    const closing = listener?.close();
    listener = null;
    await closing;
  }

  try {
    site = {
      authority: port === 80 ? host : `${host}:${port}`,
      access: createAccess(device.randomBytes, port),
      feed,
      pages: createPages(device.randomBytes, caster.look),
      isOpen: () => permissions.open,
      sawViewer: viewers.saw,
      catchUp: publish,
      revise,
    };
  } catch (error) {
    await closeListener();
    throw error;
  }

  const sweeper = setInterval(() => {
    pool.expire();
    viewers.expire();
  }, SWEEP_MS);

  return {
    port,
    code: site.access.code,
    publish,

    permit(next: Permissions) {
      permissions = next;
      publish();
      pool.releaseHeld();
    },

    /** Follows the app into the background and back. Rejects if the port cannot be had again. */
    async setAway(next: boolean): Promise<void> {
      away = next;
      if (away && device.listensInBackground) return pool.releaseHeld();
      if (away) {
        pool.closeAll();
        return closeListener();
      }
      if (listener || stopped) return;
      listener = await device.listen(host, port, events);
      if (stopped) await closeListener();
    },

    /** Revokes all access at once. Resolves when the port and every socket are closed. */
    async stop(): Promise<void> {
      stopped = true;
      clearInterval(sweeper);
      await Promise.all([closeListener(), pool.drain()]);
    },
  };
}
