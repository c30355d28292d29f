import type { ScanDevice } from "@/lib/scan/device";

export const scanDevice: ScanDevice = {};
