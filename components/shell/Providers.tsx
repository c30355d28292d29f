import { useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { StoresContext, useSelected } from "@/components/hooks/stores";
import { PaletteContext, PaletteScope } from "@/components/ui/palette";
import { LanguageContext } from "@/components/ui/wording";
import { paletteFor } from "@/lib/appearance/palette";
import { accentOf } from "@/lib/settings/settings";
import type { Stores } from "@/lib/state/stores";

import { SystemChrome } from "./SystemChrome";

interface ProvidersProps {
  stores: Stores;
  children: ReactNode;
}

/** Hands the stores, the colours and the language to everything inside. */
export function Providers({ stores, children }: ProvidersProps) {
  return (
    <StoresContext value={stores}>
      <Preferences stores={stores}>{children}</Preferences>
    </StoresContext>
  );
}

function Preferences({ stores, children }: ProvidersProps) {
  const { values, loaded } = useSelected("settings", (state) => state);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = values.themeMode === "system" ? system : values.themeMode;
  const { h, s, l } = accentOf(values);
  const palette = useMemo(() => paletteFor(scheme, { h, s, l }), [scheme, h, s, l]);

  // Drawing before the settings are read would flash the wrong theme.
  if (!loaded) return null;
  return (
    <LanguageContext value={stores.language()}>
      <PaletteContext value={palette}>
        <SystemChrome mode={values.themeMode} scheme={scheme} />
        <PaletteScope className="flex-1">{children}</PaletteScope>
      </PaletteContext>
    </LanguageContext>
  );
}
