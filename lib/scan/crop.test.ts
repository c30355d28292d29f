import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { planCut, WHOLE_PICTURE } from "./crop";
import { dragged, gripAt } from "./grip";
import { tidyRecognized } from "./text";

const SHOWN = { width: 300, height: 400 };

test("any drags and turns give whole pixels inside the picture, and a bounded piece", () => {
  const edge = fc.constantFrom(-1, 0, 1);
  const far = fc.integer({ min: -600, max: 600 });
  const side = fc.integer({ min: 1, max: 20_000 });
  const drags = fc.array(fc.tuple(fc.record({ x: edge, y: edge }), fc.record({ x: far, y: far })));
  const property = fc.property(side, side, fc.nat(3), drags, (width, height, turns, moves) => {
    const rect = moves.reduce((from, move) => dragged(from, ...move, SHOWN), WHOLE_PICTURE.rect);
    expect(Math.min(rect.w * SHOWN.width, rect.h * SHOWN.height)).toBeGreaterThan(11.9);
    const { pixels, size } = planCut({ width, height }, { rect, turns });
    expect(Object.values(pixels).every((value) => Number.isInteger(value) && value >= 0)).toBe(
      true,
    );
    expect(pixels.x + pixels.w).toBeLessThanOrEqual(width);
    expect(pixels.y + pixels.h).toBeLessThanOrEqual(height);
    expect(size.width * size.height).toBeLessThan(9_100_000);
  });
  fc.assert(property, { seed: 7 });
});

test("a frame around one line can still be held by either edge, or by its middle", () => {
  const line = { x: 0.1, y: 0.5, w: 0.8, h: 0.06 };
  const held = [150, 170, 212, 250].map((y) => gripAt({ x: 150, y }, line, SHOWN)?.y);
  expect(held).toEqual([undefined, -1, 0, 1]);
});

test.each([
  ["यह है|\r\n\r\n\r\n वह था |\r\n", "यह है।\n\nवह था।"],
  ["नाम | पता", "नाम | पता"],
  [" . | —\n", ""],
])("recognised %j becomes %j", (text, expected) => {
  expect(tidyRecognized(text)).toBe(expected);
});
