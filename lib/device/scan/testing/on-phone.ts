import { jest } from "@jest/globals";

import { installNativeModules } from "./native-modules";

installNativeModules();

/** The real adapter and the libraries' real JavaScript, over the fake native modules. */
export const { scanDevice } = jest.requireActual("@/lib/device/scan");
export * from "./native-modules";
