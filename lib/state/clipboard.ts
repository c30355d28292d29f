import type { TextExchange } from "@/lib/editor/exchange";

import type { NoticesStore } from "./notices";

/** Copies text and tells the user how it went. Resolves to whether it worked. */
export type CopyText = (text: string) => Promise<boolean>;

export function createCopyText(exchange: TextExchange, notices: NoticesStore): CopyText {
  return async (text) => {
    try {
      await exchange.writeClipboard(text);
      notices.getState().show("done", "clipboard.copied");
      return true;
    } catch {
      notices.getState().show("warning", "clipboard.copyFailed");
      return false;
    }
  };
}
