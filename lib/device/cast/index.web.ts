import type { CastDevice } from "@/lib/cast/device";

import { borrowListener, lentAddress } from "./borrowed-sockets";
import { keepAwake, randomBytes } from "./common";

export const castDevice: CastDevice = {
  listen: borrowListener((path) => new WebSocket(`ws://${location.host}${path}`)),
  listensInBackground: true,
  wifiAddress: lentAddress,
  randomBytes,
  keepAwake,
};
