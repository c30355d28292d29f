import { Platform } from "react-native";

import type { CastDevice } from "@/lib/cast/device";

import { keepAwake, randomBytes } from "./common";
import { listenOnPhone } from "./phone-sockets";
import { wifiAddress } from "./wifi";

export const castDevice: CastDevice = {
  listen: listenOnPhone,
  listensInBackground: Platform.OS !== "ios",
  wifiAddress,
  randomBytes,
  keepAwake,
};
