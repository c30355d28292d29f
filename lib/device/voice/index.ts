import { createPhoneVoice } from "./phone";

export const voiceDevice = createPhoneVoice();
