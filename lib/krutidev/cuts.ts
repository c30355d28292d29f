import type { Direction } from "./types";

/** The largest offset up to `limit` at a word boundary, else at a syllable boundary. */
export function safeCut(text: string, limit: number, _direction: Direction): number {
  if (text.length <= limit) return text.length;
  for (let at = limit; at > 0; at--) {
    if (text[at - 1] === "\r" && text[at] === "\n") continue;
    if (/\s/.test(text[at - 1]! + text[at]!)) return at;
  }
  return /[\udc00-\udfff]/.test(text[limit]!) ? limit - 1 : limit;
}

/** Where the block that begins at `start` ends. */
export function blockEnd(text: string, start: number, direction: Direction): number {
  const window = text.slice(start, start + 1201);
  if (window.length <= 1200) return text.length;
  return start + (window.lastIndexOf("\n") + 1 || safeCut(window, 1200, direction));
}
