import type { Access, Caller } from "./access";
import type { Answer } from "./connection";
import type { Feed } from "./feed";
import { LIMITS } from "./limits";
import type { Pages } from "./page";
import { jsonReply, refusal, UNCHANGED, type Reply } from "./reply";
import type { Request } from "./request-reader";
import { readRevision, type Revision } from "./revision";

/** All of a cast that a request can see or touch. */
export interface Site {
  /** The address and port, as a browser writes them in `Host`. */
  authority: string;
  access: Access;
  feed: Feed;
  pages: Pages;
  /** Whether anyone may read without the code. */
  isOpen(): boolean;
  sawViewer(viewer: string): void;
  /** Publishes any change on the phone that is still being converted. */
  catchUp(): void;
  /** Applies a change, and publishes its result before returning. */
  revise(revision: Revision): void;
}

const NEEDS_CODE = refusal(401, "Open the address that the phone shows, with its code.");

function withCookie(reply: Reply, cookie: string): Reply {
  return { ...reply, headers: { ...reply.headers, "Set-Cookie": cookie } };
}

function getPage(site: Site, { query }: Request, caller: Caller, peer: string): Answer {
  const { access, pages } = site;
  const typed = query.get("code");
  const verdict = typed && !caller.member ? access.guess(typed, peer) : null;
  const member = caller.member || verdict === "right";
  if (member || site.isOpen()) {
    const reply = withCookie(pages.viewer(), access.cookieFor({ ...caller, member }));
    return { reply, standing: member ? "member" : "guest" };
  }
  return { reply: pages.gate(verdict) };
}

function getState(site: Site, { query }: Request, caller: Caller, peer: string): Answer {
  if (!caller.member && !site.isOpen()) return { reply: NEEDS_CODE, standing: "stranger" };
  const since = query.get("since") ?? "-1";
  const wait = query.get("wait") ?? "0";
  if (!/^-?\d+$/.test(since) || !/^\d+$/.test(wait)) {
    return { reply: refusal(400, "since and wait must be whole numbers.") };
  }
  site.sawViewer(caller.browser ?? peer);
  const standing = caller.member ? "member" : "guest";
  const fromPage = query.get("view") === "page";
  if (Number(since) === site.feed.current().seq) {
    return { reply: UNCHANGED, holdMs: Math.min(Number(wait), LIMITS.holdMs), standing, fromPage };
  }
  const reply = site.feed.replyFor(fromPage ? standing : "plain", Number(since));
  return { reply, standing, fromPage };
}

function postState(site: Site, { headers, body }: Request, caller: Caller): Answer {
  if (!caller.member) return { reply: NEEDS_CODE };
  const answer = (reply: Reply): Answer => ({ reply, standing: "member" });
  if (!isSameOrigin(headers, `http://${site.authority}`)) {
    return answer(refusal(403, "Only the cast page may send text."));
  }
  if (!site.feed.current().typing) return answer(refusal(403, "Type from the PC is off."));
  if (!/^application\/json\s*(;|$)/i.test(headers.get("content-type") ?? "")) {
    return answer(refusal(415));
  }
  site.catchUp();
  const revision = readRevision(body.toString(), site.feed);
  if ("status" in revision) return answer(revision);
  site.revise(revision);
  return answer(jsonReply({ seq: site.feed.current().seq }));
}

/** Internet Explorer, and Firefox before 70, send no Origin to their own site, only a Referer. */
function isSameOrigin(headers: Request["headers"], ours: string): boolean {
  const origin = headers.get("origin");
  if (origin !== undefined) return origin === ours;
  return headers.get("referer")?.startsWith(`${ours}/`) === true;
}

type Route = (site: Site, request: Request, caller: Caller, peer: string) => Answer;

const ROUTES = new Map<string, Record<string, Route>>([
  ["/", { GET: getPage, HEAD: getPage }],
  ["/state", { GET: getState, HEAD: getState, POST: postState }],
]);

export function route(site: Site, request: Request, peer: string): Answer {
  // A site that points its own name at the phone is still given away by its Host.
  if (request.headers.get("host") !== site.authority) {
    return { reply: refusal(403, "Open the address exactly as the phone shows it.") };
  }
  const methods = ROUTES.get(request.path);
  if (!methods) return { reply: refusal(404) };
  const serve = methods[request.method];
  if (!serve) return { reply: refusal(405, undefined, { Allow: Object.keys(methods).join(", ") }) };
  return serve(site, request, site.access.identify(request.headers.get("cookie")), peer);
}
