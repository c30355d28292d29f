import { createStore, del, get, keys, set } from "idb-keyval";

import { SETTINGS_KEY } from "@/lib/settings/format";
import type { KeyValueStore } from "@/lib/storage/key-value-store";

const database = createStore("hindi-font-converter", "values");

/**
 * localStorage holds about 5 MB, a third of a full history, so entries go to IndexedDB. Settings
 * stay in localStorage, where public/index.html reads the theme before the first paint.
 */
export const storage: KeyValueStore = {
  async getItem(key) {
    if (key === SETTINGS_KEY) return localStorage.getItem(key);
    return (await get<string>(key, database)) ?? null;
  },
  async setItem(key, value) {
    return key === SETTINGS_KEY ? localStorage.setItem(key, value) : set(key, value, database);
  },
  async removeItem(key) {
    return key === SETTINGS_KEY ? localStorage.removeItem(key) : del(key, database);
  },
  async getAllKeys() {
    const entries = await keys<string>(database);
    return SETTINGS_KEY in localStorage ? [SETTINGS_KEY, ...entries] : entries;
  },
};
