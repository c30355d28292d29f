import { readFileSync } from "node:fs";

import { describe, expect, test } from "@jest/globals";
import { colord } from "colord";
import * as fc from "fast-check";

import { ACCENT_PRESETS, ACCENT_RANGES } from "./accent";
import { GROUNDS, paletteFor, schemeOf } from "./palette";

/** WCAG 2's formula, written out so that the palette's library is not its own judge. */
function contrast(...colours) {
  const [dark, light] = colours
    .map((hex) => {
      const [r, g, b] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
      return 0.2126 * r + 0.7152 * g + 0.0722 * b;
    })
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

function worstContrast(palette) {
  const pairs = ["accent", "ink", "quiet", "danger"].flatMap((text) =>
    ["page", "card", "inset", "tint"].map((ground) => [text, ground]),
  );
  const all = [...pairs, ["onAccent", "accent"], ["onAccent", "danger"]];
  return Math.min(...all.map(([text, ground]) => contrast(palette[text], palette[ground])));
}

const steps = ({ min, max }, step) =>
  Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);

describe.each(["light", "dark"])("the %s theme", (scheme) => {
  const unreadable = (accents) =>
    accents.filter((accent) => worstContrast(paletteFor(scheme, accent)) < 4.5);

  test("has 12 presets that read, and stay distinct", () => {
    expect(unreadable(ACCENT_PRESETS)).toEqual([]);
    expect(new Set(ACCENT_PRESETS.map((hsl) => paletteFor(scheme, hsl).accent)).size).toBe(12);
    expect(schemeOf(paletteFor(scheme, ACCENT_PRESETS[0]))).toBe(scheme);
  });

  test("reads on a grid from end to end of the sliders", () => {
    const grid = steps(ACCENT_RANGES.h, 15).flatMap((h) =>
      steps(ACCENT_RANGES.s, 20).flatMap((s) =>
        steps(ACCENT_RANGES.l, 10).map((l) => ({ h, s, l })),
      ),
    );
    expect(unreadable(grid)).toEqual([]);
  });

  test("reads between the grid's points", () => {
    const { h, s, l } = ACCENT_RANGES;
    const accent = fc.record({ h: fc.integer(h), s: fc.integer(s), l: fc.integer(l) });
    expect(unreadable(fc.sample(accent, { seed: 12, numRuns: 1_000 }))).toEqual([]);
  });

  test("gives the web page its colour before the app runs", () => {
    expect(readFileSync("public/first-paint.js", "utf8")).toContain(GROUNDS[scheme].page);
  });
});

test("only lightness moves, and only when it must", () => {
  const navy = { h: 240, s: 80, l: 30 };
  expect(paletteFor("light", navy).accent).toBe(colord(navy).toHex());
  const lifted = colord(paletteFor("dark", navy).accent).toHsl();
  expect(lifted.h).toBe(240);
  expect(lifted.l).toBeGreaterThan(60);
});
