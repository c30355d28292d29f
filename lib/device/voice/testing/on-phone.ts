import { jest } from "@jest/globals";
import { Platform } from "react-native";

import { createPhoneVoice } from "@/lib/device/voice/phone";

import { fakeSpeechModule } from "./speech-module";

/** The real adapter on a pretended system, over the fake native module. */
export function voiceOnPhone(os, version, options = {}) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  const { module, phone } = fakeSpeechModule(os, options);
  globalThis.expo.modules.ExpoSpeechRecognition = options.missing ? undefined : module;
  return { voice: createPhoneVoice(), phone, module };
}
