import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

import type { Hsl } from "./accent";

extend([a11y]);

export type Scheme = "light" | "dark";

/** Warm paper by day, deep teal by night. */
export const GROUNDS = {
  light: {
    page: "#f8f6f2",
    card: "#ffffff",
    inset: "#f0ebe3",
    ink: "#1a1410",
    quiet: "#5c4a3a",
    divider: "#e8dfd0",
    outline: "#94846f",
    danger: "#b92020",
  },
  dark: {
    page: "#082628",
    card: "#0b3d40",
    inset: "#0a3235",
    ink: "#ffffff",
    quiet: "#c6c3be",
    divider: "#1a5558",
    outline: "#5f9598",
    danger: "#ffaaa2",
  },
} as const;

export type Palette = Record<keyof typeof GROUNDS.light | "accent" | "onAccent" | "tint", string>;

const MIN_CONTRAST = 4.5;
const TINT_SHARE = 0.12;

function tintOf(accent: string, card: string): string {
  const over = colord(accent).toRgb();
  const under = colord(card).toRgb();
  const blend = (channel: "r" | "g" | "b") =>
    over[channel] * TINT_SHARE + under[channel] * (1 - TINT_SHARE);
  return colord({ r: blend("r"), g: blend("g"), b: blend("b") }).toHex();
}

/** Moves the accent's lightness away from the ground until it reads on every background. */
export function paletteFor(scheme: Scheme, { h, s, l }: Hsl): Palette {
  const ground = GROUNDS[scheme];
  const step = scheme === "light" ? -1 : 1;
  for (let lightness = l; ; lightness += step) {
    const accent = colord({ h, s, l: lightness }).toHex();
    const tint = tintOf(accent, ground.card);
    const backgrounds = [tint, ground.inset, ground.page, ground.card];
    if (backgrounds.every((colour) => colord(accent).contrast(colour) >= MIN_CONTRAST)) {
      // The accent reads on both of these, so they read on it.
      return { ...ground, accent, tint, onAccent: scheme === "light" ? ground.card : ground.page };
    }
  }
}

export function schemeOf({ page }: Palette): Scheme {
  return page === GROUNDS.dark.page ? "dark" : "light";
}
