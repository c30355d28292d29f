import { createStore } from "zustand/vanilla";

import type { KeyValueStore } from "@/lib/storage/key-value-store";

import type { ConverterStore } from "./converter";
import type { NoticesStore } from "./notices";
import type { Presence } from "./presence";
import type { SettingsStore } from "./settings";

interface HistoryState {
  /** Saves what Convert shows, because the user copied, shared or cast it. */
  saveCurrent(): void;
}

interface HistoryNeeds {
  storage: KeyValueStore;
  newId(): string;
  presence: Presence;
  notices: NoticesStore;
  settings: SettingsStore;
  converter: ConverterStore;
}

export type HistoryStore = ReturnType<typeof createHistoryStore>;

export function createHistoryStore(_needs: HistoryNeeds) {
  return createStore<HistoryState>()(() => ({ saveCurrent() {} }));
}
