import { createStore } from "zustand/vanilla";

import type { ScanDevice } from "@/lib/scan/device";

import type { Core } from "./core";

export function createScanStore(_device: ScanDevice, _core: Core) {
  return createStore<object>()(() => ({}));
}
