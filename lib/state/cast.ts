import { createStore } from "zustand/vanilla";

import type { CastDevice } from "@/lib/cast/device";

import type { Core } from "./core";

export function createCastStore(_device: CastDevice, _core: Core) {
  return createStore<object>()(() => ({}));
}
