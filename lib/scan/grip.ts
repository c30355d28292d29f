// These run on the UI thread during a drag, so each is a worklet, defined before its callers.
import type { Rect, Size } from "./crop";

/** The side of a handle's touch area, in points. */
export const HANDLE = 44;
/** The rectangle's shortest side on the screen: one line of small print. */
const SMALLEST = 12;

/** Which edge is held on each axis: -1 the near one, 1 the far one. Neither moves the whole. */
export interface Grip {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

interface Point {
  x: number;
  y: number;
}

function clamp(value: number, low: number, high: number): number {
  "worklet";
  return Math.max(low, Math.min(high, value));
}

/** In a narrow rectangle the handles reach outwards, so that its middle can still be held. */
function edgeAt(at: number, start: number, length: number): Grip["x"] | null {
  "worklet";
  const inside = Math.min(HANDLE / 2, length / 3);
  const outside = HANDLE - inside;
  if (at < start - outside || at > start + length + outside) return null;
  if (at <= start + inside) return -1;
  return at >= start + length - inside ? 1 : 0;
}

/** What a finger at `point` holds, on a picture shown at size `shown`. */
export function gripAt(point: Point, rect: Rect, shown: Size): Grip | null {
  "worklet";
  const x = edgeAt(point.x, rect.x * shown.width, rect.w * shown.width);
  const y = edgeAt(point.y, rect.y * shown.height, rect.h * shown.height);
  return x === null || y === null ? null : { x, y };
}

function resized(start: number, share: number, edge: number, by: number, total: number) {
  "worklet";
  const least = Math.min(share, SMALLEST / total);
  const end = start + share;
  const from = edge < 0 ? clamp(start + by / total, 0, end - least) : start;
  const to = edge > 0 ? clamp(end + by / total, start + least, 1) : end;
  return { from, share: to - from };
}

/** The rectangle after a drag of `by` points. It stays inside the picture and never flips. */
export function dragged(rect: Rect, grip: Grip, by: Point, shown: Size): Rect {
  "worklet";
  if (grip.x === 0 && grip.y === 0) {
    return {
      x: clamp(rect.x + by.x / shown.width, 0, 1 - rect.w),
      y: clamp(rect.y + by.y / shown.height, 0, 1 - rect.h),
      w: rect.w,
      h: rect.h,
    };
  }
  const across = resized(rect.x, rect.w, grip.x, by.x, shown.width);
  const down = resized(rect.y, rect.h, grip.y, by.y, shown.height);
  return { x: across.from, y: down.from, w: across.share, h: down.share };
}
