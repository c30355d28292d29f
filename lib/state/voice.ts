import { createStore } from "zustand/vanilla";

import type { VoiceDevice } from "@/lib/voice/device";

import type { Core } from "./core";

export function createVoiceStore(_device: VoiceDevice, _core: Core) {
  return createStore<object>()(() => ({}));
}
