import { afterEach, beforeAll, expect, jest, test } from "@jest/globals";
import { NativeModules } from "react-native";

import { wifiAddress } from "./wifi";

// The real JavaScript of netinfo, over the answers that its native halves give.
let onWifi = {};
const probe = jest.fn();

beforeAll(() => {
  globalThis.fetch = probe;
  Object.assign(NativeModules.RNCNetInfo, {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async (asked) => ({
      type: asked ?? "cellular",
      isConnected: true,
      details: asked === "wifi" ? onWifi : { carrier: "mobile data" },
    }),
  });
});

afterEach(() => expect(probe).not.toHaveBeenCalled());

test("finds Wi-Fi while mobile data is the default network", async () => {
  onWifi = { ipAddress: "192.168.1.5" };
  expect(await wifiAddress()).toBe("192.168.1.5");
});

test.each([
  ["Android", {}],
  ["iOS", { ipAddress: "0.0.0.0" }],
])("without Wi-Fi, %s has no address", async (_platform, details) => {
  onWifi = details;
  expect(await wifiAddress()).toBeNull();
});
