import { useActions } from "@/components/hooks/stores";
import { ActionButton } from "@/components/ui/ActionButton";
import { useSay } from "@/components/ui/wording";

import { VoiceSheet } from "./VoiceSheet";

export function MicButton() {
  const say = useSay();
  return (
    <>
      <ActionButton
        label={say("voice.mic")}
        icon="mic-outline"
        look="quiet"
        layout="tool"
        testID="voice-open"
        onPress={useActions("voice").open}
      />
      <VoiceSheet />
    </>
  );
}
