import { vars } from "nativewind";
import { createContext, use, useMemo } from "react";
import { View, type ViewProps } from "react-native";

import { ACCENT_PRESETS } from "@/lib/appearance/accent";
import { paletteFor, type Palette } from "@/lib/appearance/palette";

export const PaletteContext = createContext<Palette>(paletteFor("light", ACCENT_PRESETS[0]));

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Gives colour classes their values. A modal needs its own: on the web it is outside the root. */
export function PaletteScope({ style, ...props }: ViewProps) {
  const palette = usePalette();
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, hex]))),
    [palette],
  );
  return <View {...props} style={[variables, style]} />;
}
