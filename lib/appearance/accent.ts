export interface Hsl {
  h: number;
  s: number;
  l: number;
}

export const ACCENT_RANGES = {
  h: { min: 0, max: 360 },
  s: { min: 0, max: 100 },
  l: { min: 20, max: 80 },
} as const;

/** Settings store a preset by its position, so the order must stay. */
export const ACCENT_PRESETS = [
  { name: "teal", h: 180, s: 55, l: 24 },
  { name: "green", h: 135, s: 50, l: 38 },
  { name: "olive", h: 80, s: 55, l: 38 },
  { name: "gold", h: 43, s: 85, l: 46 },
  { name: "saffron", h: 26, s: 90, l: 48 },
  { name: "vermilion", h: 4, s: 72, l: 50 },
  { name: "rose", h: 335, s: 72, l: 50 },
  { name: "violet", h: 280, s: 55, l: 52 },
  { name: "indigo", h: 248, s: 60, l: 56 },
  { name: "blue", h: 220, s: 75, l: 52 },
  { name: "sky", h: 200, s: 85, l: 45 },
  { name: "slate", h: 210, s: 15, l: 42 },
] as const satisfies readonly (Hsl & { name: string })[];
