import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";

import type { TextExchange } from "@/lib/editor/exchange";

export const exchange: TextExchange = {
  readClipboard: () => Clipboard.getStringAsync(),

  async writeClipboard(text) {
    if (!(await Clipboard.setStringAsync(text))) throw new Error("The clipboard refused the text");
  },

  async share(message) {
    try {
      // A browser's share sheet resolves with nothing, and rejects when it is closed.
      const result = (await Share.share({ message })) as { action: string } | undefined;
      return result?.action !== "dismissedAction";
    } catch (error) {
      if (error instanceof Error && error.name === "AbortError") return false;
      throw error;
    }
  },
};
