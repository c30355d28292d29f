import type { VoiceDevice } from "@/lib/voice/device";

export const voiceDevice: VoiceDevice = {};
