import { createStore } from "zustand/vanilla";

import type { PhraseKey, PhraseValues } from "@/lib/wording";

export interface Notice {
  tone: "done" | "warning";
  key: PhraseKey;
  values?: PhraseValues;
}

interface NoticesState {
  latest: Notice | null;
  /** Shows a toast. */
  show(tone: Notice["tone"], key: PhraseKey, values?: PhraseValues): void;
}

export type NoticesStore = ReturnType<typeof createNoticesStore>;

export function createNoticesStore() {
  return createStore<NoticesState>()((set) => ({
    latest: null,
    show: (tone, key, values) => set({ latest: { tone, key, values } }),
  }));
}
