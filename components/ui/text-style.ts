import { Platform, type TextStyle } from "react-native";

import type { Palette } from "@/lib/appearance/palette";
import { FONT_FAMILIES, TYPE_SCALE, type TypeSize } from "@/lib/appearance/type-scale";

import { usePalette } from "./palette";

export type Tone = keyof Pick<Palette, "ink" | "quiet" | "accent" | "onAccent" | "danger">;

export interface TextLook {
  size?: TypeSize;
  tone?: Tone;
  strong?: boolean;
  /** The system monospace, for KrutiDev keys and addresses. */
  mono?: boolean;
}

const MONOSPACE = Platform.select({
  ios: "Menlo",
  android: "monospace",
  default: `ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", ${FONT_FAMILIES.regular}, monospace`,
});

export function useTextStyle({ size = "body", tone = "ink", strong, mono }: TextLook): TextStyle {
  const face = mono ? MONOSPACE : FONT_FAMILIES[strong ? "strong" : "regular"];
  return { ...TYPE_SCALE[size], color: usePalette()[tone], fontFamily: face };
}
