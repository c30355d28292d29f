import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useLayoutEffect } from "react";
import { Appearance, Platform } from "react-native";

import { usePalette } from "@/components/ui/palette";
import { useLanguage } from "@/components/ui/wording";
import type { Scheme } from "@/lib/appearance/palette";

interface SystemChromeProps {
  mode: Scheme | "system";
  scheme: Scheme;
}

/** Matches what the system draws (bars, keyboard, scroll bars, dialogs) to the app's look. */
export function SystemChrome({ mode, scheme }: SystemChromeProps) {
  const { page } = usePalette();
  const language = useLanguage();

  useLayoutEffect(() => {
    void setBackgroundColorAsync(page);
    if (Platform.OS !== "web") {
      return Appearance.setColorScheme(mode === "system" ? "unspecified" : mode);
    }
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = language;
  }, [mode, scheme, page, language]);

  return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}
