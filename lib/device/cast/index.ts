import type { CastDevice } from "@/lib/cast/device";

export const castDevice: CastDevice = {};
