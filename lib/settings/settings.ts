import { ACCENT_PRESETS, type Hsl } from "@/lib/appearance/accent";
import type { Direction, Variant } from "@/lib/krutidev";
import type { Language } from "@/lib/wording";

export interface Settings {
  themeMode: "system" | "light" | "dark";
  accentPreset: number | null;
  customHue: number;
  customSat: number;
  customLight: number;
  historyLimit: 50 | 100 | 200;
  autoSave: boolean;
  defaultDirection: Direction;
  defaultVariant: Variant;
  continuousDictation: boolean;
  castPort: number;
  language: "system" | Language;
  keepEnglish: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  themeMode: "system",
  accentPreset: 0,
  customHue: ACCENT_PRESETS[0].h,
  customSat: ACCENT_PRESETS[0].s,
  customLight: ACCENT_PRESETS[0].l,
  historyLimit: 100,
  autoSave: true,
  defaultDirection: "k2u",
  defaultVariant: "010",
  continuousDictation: true,
  castPort: 8765,
  language: "system",
  keepEnglish: true,
};

export function accentOf(settings: Settings): Hsl {
  const preset = settings.accentPreset === null ? undefined : ACCENT_PRESETS[settings.accentPreset];
  return preset ?? { h: settings.customHue, s: settings.customSat, l: settings.customLight };
}
