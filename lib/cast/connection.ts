import type { Link, LinkEvents } from "./device";
import { LIMITS } from "./limits";
import { bytesOf, refusal, type Framing, type Reply, type Status } from "./reply";
import { createRequestReader, type Request } from "./request-reader";

/** Ordered: when sockets run out, the lowest give way first. */
export const STANDING = { stranger: 0, guest: 1, member: 2 } as const;
export type Standing = keyof typeof STANDING;

export interface Answer {
  reply: Reply;
  /** The reply may wait this long for a change. The request is then asked again. */
  holdMs?: number;
  standing?: Standing;
  /** The request came from the cast page, which must hear of a Stop. */
  fromPage?: boolean;
}

export type Respond = (request: Request, peer: string) => Answer;

export type Connection = ReturnType<typeof createConnection>;

/** Closing on unread bytes resets the connection, which can cost the peer our refusal. */
const REFUSAL_GRACE_MS = 100;
const BACKLOG_BYTES = 2 * (LIMITS.headBytes + LIMITS.bodyBytes);

/** Serves one link: one request at a time, in order, with one write in flight. */
export function createConnection(link: Link, respond: Respond, onClosed: () => void) {
  const reader = createRequestReader();
  let phase: "reading" | "holding" | "writing" | "refusing" | "closed" = "reading";
  let deadline = Date.now() + LIMITS.transferMs;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let held: Request | null = null;
  let peerEnded = false;
  let standing: Standing = "stranger";
  let fromPage = false;

  function close() {
    if (phase === "closed") return;
    phase = "closed";
    clearTimeout(timer);
    link.close();
    onClosed();
  }

  function write(next: "writing" | "refusing", reply: Reply, framing: Framing, then: () => void) {
    phase = next;
    deadline = Date.now() + LIMITS.transferMs;
    link.write(bytesOf(reply, framing), () => phase === next && then());
  }

  function refuse(status: Status) {
    write("refusing", refusal(status), { keepAlive: false }, () => {
      timer = setTimeout(close, REFUSAL_GRACE_MS);
    });
  }

  function ask(request: Request): Answer {
    try {
      return respond(request, link.peer);
    } catch {
      // An exception that left a socket's event would take the whole app down.
      return { reply: refusal(500) };
    }
  }

  function answer(request: Request, mayHold: boolean) {
    // Answering can change or stop the cast, which must not find this link idle or holding.
    phase = "writing";
    const { reply, holdMs, ...caller } = ask(request);
    if (phase !== "writing") return;
    standing = caller.standing ?? standing;
    fromPage ||= caller.fromPage === true;
    if (mayHold && holdMs) {
      phase = "holding";
      deadline = Date.now() + LIMITS.transferMs;
      held = request;
      timer = setTimeout(release, holdMs);
      return;
    }
    const keepAlive = request.keepAlive && reply.status !== 410;
    const framing = { keepAlive, headOnly: request.method === "HEAD" };
    write("writing", reply, framing, keepAlive ? awaitNext : close);
  }

  function release() {
    if (phase !== "holding") return;
    clearTimeout(timer);
    answer(held!, false);
  }

  function awaitNext() {
    phase = "reading";
    deadline = Date.now() + LIMITS.idleMs;
    read();
  }

  function read() {
    if (phase !== "reading") return;
    const next = reader.next();
    if (typeof next === "number") return refuse(next);
    if (next) return answer(next, true);
    if (peerEnded) return close();
    // Later bytes never move the deadline back, so a drip of them cannot hold the socket.
    if (reader.isMidRequest()) deadline = Math.min(deadline, Date.now() + LIMITS.transferMs);
  }

  const events: LinkEvents = {
    data(bytes) {
      if (phase === "closed") return;
      reader.add(bytes);
      read();
      if (reader.waitingBytes() > BACKLOG_BYTES) close();
    },
    ended() {
      peerEnded = true;
      read();
    },
    closed: close,
  };

  return {
    peer: link.peer,
    events,
    close,
    refuse,
    /** Answers a held poll now. */
    release,
    standing: () => standing,
    /** Whether a reply is under way, or a page will poll here again. */
    isAwaited: () => fromPage || phase !== "reading",
    expire(now: number) {
      if (now < deadline) return;
      if (phase === "reading" && reader.isMidRequest()) refuse(408);
      else close();
    },
  };
}
