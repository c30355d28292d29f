import { createStore } from "zustand/vanilla";

import { DEFAULT_SETTINGS, type Settings } from "@/lib/settings/settings";
import type { KeyValueStore } from "@/lib/storage/key-value-store";

import type { NoticesStore } from "./notices";

interface SettingsState {
  values: Settings;
  /** False until the stored settings have been read, or have failed to be. */
  loaded: boolean;
  update(change: Partial<Settings>): void;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(_needs: { storage: KeyValueStore; notices: NoticesStore }) {
  return createStore<SettingsState>()((set) => ({
    values: DEFAULT_SETTINGS,
    loaded: true,
    update: (change) => set(({ values }) => ({ values: { ...values, ...change } })),
  }));
}
