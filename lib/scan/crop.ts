export interface Size {
  width: number;
  height: number;
}

export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** The rectangle is in fractions of the picture as it is shown: after `turns` clockwise quarters. */
export interface Crop {
  rect: Rect;
  turns: number;
}

export const WHOLE_PICTURE: Crop = { rect: { x: 0, y: 0, w: 1, h: 1 }, turns: 0 };

/** Cut `pixels` from the upright picture, scale the piece to `size`, then turn it clockwise. */
export interface Cut {
  pixels: Rect;
  size: Size;
  degrees: number;
}

/** Enough for a phone's screen, and far below what a view can hold. */
const PREVIEW = { side: 2_048, area: 2_500_000 };
/** An A4 page at 300 dpi. More only costs time and memory. */
const READING = { side: 16_000, area: 9_000_000 };
/** ML Kit refuses a picture with a shorter side. */
const SHORTEST_SIDE = 32;

/** Turns the picture a quarter, with the rectangle staying around the same text. */
export function turned({ rect, turns }: Crop): Crop {
  return {
    rect: { x: 1 - rect.y - rect.h, y: rect.x, w: rect.h, h: rect.w },
    turns: (turns + 1) % 4,
  };
}

export function turnedSize({ width, height }: Size, turns: number): Size {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

function scaled({ width, height }: Size, scale: number): Size {
  const whole = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: whole(width), height: whole(height) };
}

/** The largest size of the picture's shape inside `room`. */
export function fitInside(picture: Size, room: Size): Size {
  return scaled(picture, Math.min(room.width / picture.width, room.height / picture.height));
}

function shrunk(size: Size, { side, area }: typeof PREVIEW): Size {
  const { width, height } = size;
  return scaled(size, Math.min(1, side / width, side / height, Math.sqrt(area / width / height)));
}

export function previewSize(picture: Size): Size {
  return shrunk(picture, PREVIEW);
}

/** Whole pixels inside the picture: the native croppers do not check origin plus size. */
function span(start: number, share: number, total: number): [number, number] {
  const from = Math.round(start * total);
  const wanted = Math.round((start + share) * total) - from;
  const length = Math.min(total, Math.max(SHORTEST_SIDE, wanted));
  return [Math.max(0, Math.min(from, total - length)), length];
}

/** Cutting before turning spares a second full-size bitmap, and keeps all the detail of the piece. */
export function planCut(picture: Size, crop: Crop): Cut {
  let upright = crop;
  while (upright.turns !== 0) upright = turned(upright);
  const [x, w] = span(upright.rect.x, upright.rect.w, picture.width);
  const [y, h] = span(upright.rect.y, upright.rect.h, picture.height);
  return {
    pixels: { x, y, w, h },
    size: shrunk({ width: w, height: h }, READING),
    degrees: crop.turns * 90,
  };
}
