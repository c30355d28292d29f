import type { VoiceDevice } from "@/lib/voice/device";

/** A browser's speech recognition may send audio to its maker, so it is never started. */
export const voiceDevice: VoiceDevice = {
  findObstacle: async () => "browser",
  start() {
    throw new Error("The web build has no on-device speech recogniser");
  },
  downloadPack: null,
  openSpeechSettings() {},
};
