import type { TextExchange } from "@/lib/editor/exchange";
import type { KeyValueStore } from "@/lib/storage/key-value-store";
import type { Language } from "@/lib/wording";

import { createCopyText } from "./clipboard";
import { createConverterStore } from "./converter";
import { createHistoryStore, type HistoryStore } from "./history";
import { createNoticesStore } from "./notices";
import type { Presence } from "./presence";
import { createSettingsStore } from "./settings";

export interface CoreDevice {
  storage: KeyValueStore;
  exchange: TextExchange;
  presence: Presence;
  newId(): string;
  systemLanguage(): Language;
  /** Opens the app's page in the system settings; null where there is no such page. */
  openSystemSettings: (() => void) | null;
}

/** The stores and services that voice, scan and cast build on. */
export type Core = ReturnType<typeof createCore>;

export function createCore(device: CoreDevice) {
  const { storage, exchange, presence, newId, openSystemSettings } = device;
  const notices = createNoticesStore();
  const copyText = createCopyText(exchange, notices);
  const settings = createSettingsStore({ storage, notices });
  const converter = createConverterStore({
    exchange,
    copyText,
    notices,
    settings,
    onOutputUsed: () => history.getState().saveCurrent(),
  });
  const history: HistoryStore = createHistoryStore({
    storage,
    newId,
    presence,
    notices,
    settings,
    converter,
  });

  /** The language of the interface: the user's choice, else the device's. */
  function language(): Language {
    const chosen = settings.getState().values.language;
    return chosen === "system" ? device.systemLanguage() : chosen;
  }

  return {
    notices,
    settings,
    converter,
    history,
    copyText,
    language,
    presence,
    openSystemSettings,
  };
}
