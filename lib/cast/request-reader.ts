import { Buffer } from "buffer";
import { HTTPParser } from "http-parser-js";

import { LIMITS } from "./limits";

export interface Request {
  method: string;
  path: string;
  query: URLSearchParams;
  /** By lower-case name. Repeated headers are joined, so two Hosts match no host. */
  headers: ReadonlyMap<string, string>;
  body: Buffer;
  keepAlive: boolean;
}

/** The status with which bytes that make no acceptable request are refused. */
export type Refusal = 400 | 411 | 413 | 431;

type Head = Omit<Request, "body">;

/** What the parser's callback returns to make it stop at the end of the head. */
const STOP_AFTER_HEAD = 2;

function headersOf(flat: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let at = 0; at < flat.length; at += 2) {
    const name = flat[at]!.toLowerCase();
    const earlier = headers.get(name);
    headers.set(name, earlier === undefined ? flat[at + 1]! : `${earlier}; ${flat[at + 1]}`);
  }
  return headers;
}

function createHeadParser(onHead: (head: Head) => void) {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers, shouldKeepAlive }) => {
    const mark = url.includes("?") ? url.indexOf("?") : url.length;
    onHead({
      method: HTTPParser.methods[method]!,
      path: url.slice(0, mark),
      query: new URLSearchParams(url.slice(mark)),
      headers: headersOf(headers),
      keepAlive: shouldKeepAlive,
    });
    return STOP_AFTER_HEAD;
  };
  // Folded lines are obsolete, and the parser's pattern for them takes quadratic time on blanks.
  parser.parseHeader = (line, headers) => {
    if (/^[ \t]/.test(line)) throw new Error("Folded header");
    HTTPParser.prototype.parseHeader.call(parser, line, headers);
  };
  return parser;
}

/**
 * Turns a connection's bytes into requests, one at a time. The parser is given heads only, and no
 * more than the limit: its own count misses a head that arrives in one piece.
 */
export function createRequestReader() {
  let chunks: Buffer[] = [];
  let waitingBytes = 0;
  let headBytes = 0;
  let head: Head | null = null;
  const parser = createHeadParser((parsed) => (head = parsed));

  function drop(count: number) {
    chunks[0] = chunks[0]!.slice(count);
    if (chunks[0].length === 0) chunks.shift();
    waitingBytes -= count;
  }

  function readHead(): Refusal | null {
    while (!head && chunks[0]) {
      const chunk = chunks[0];
      // A browser that tries HTTPS first sends no line end, and waits for us to give up.
      if (headBytes === 0 && !/[A-Z\r\n]/.test(String.fromCharCode(chunk[0]!))) return 400;
      const used = parser.execute(chunk, 0, Math.min(chunk.length, LIMITS.headBytes - headBytes));
      if (typeof used !== "number") return 400;
      drop(used);
      headBytes += used;
      if (!head && headBytes >= LIMITS.headBytes) return 431;
    }
    return null;
  }

  function readBody(whole: Head): Request | Refusal | null {
    if (whole.headers.has("transfer-encoding")) return 411;
    const length = Number(whole.headers.get("content-length") ?? 0);
    if (Number.isNaN(length)) return 400;
    if (length > LIMITS.bodyBytes) return 413;
    if (waitingBytes < length) return null;
    head = null;
    headBytes = 0;
    if (length === 0) return { ...whole, body: Buffer.alloc(0) };
    if (chunks[0]!.length < length) chunks = [Buffer.concat(chunks)];
    const body = chunks[0]!.slice(0, length);
    drop(length);
    return { ...whole, body };
  }

  return {
    add(bytes: Buffer) {
      if (bytes.length > 0) chunks.push(bytes);
      waitingBytes += bytes.length;
    },
    /** Null until a request is whole. After a refusal the reader is of no further use. */
    next: (): Request | Refusal | null => readHead() ?? (head && readBody(head)),
    waitingBytes: () => waitingBytes,
    isMidRequest: () => headBytes > 0,
  };
}
