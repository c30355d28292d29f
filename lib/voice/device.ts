export type VoiceDevice = object;
