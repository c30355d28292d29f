import type { ReactNode } from "react";
import { View } from "react-native";

import { useActions, useSelected, useStores } from "@/components/hooks/stores";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Typography } from "@/components/ui/Typography";
import { useSay } from "@/components/ui/wording";
import type { Obstacle } from "@/lib/voice/device";

/** Says why the app cannot listen, and offers what may help. */
export function ObstacleNotice({ obstacle }: { obstacle: Obstacle }) {
  const say = useSay();
  const { openSystemSettings } = useStores();
  const { downloadPack, openSpeechSettings } = useActions("voice");
  const download = useSelected("voice", (state) => state.download);

  if (obstacle === "packMissing") {
    return (
      <Notice title={say("voice.packMissing")} reason={say(`voice.pack.${download}`)}>
        {download !== "none" && (
          <ActionButton
            label={say("voice.download")}
            icon="download-outline"
            look="filled"
            disabled={download === "running"}
            onPress={downloadPack}
          />
        )}
        <Remedies openSettings={openSpeechSettings} />
      </Notice>
    );
  }
  const denied = obstacle === "denied";
  return (
    <Notice
      title={say(denied ? "voice.denied" : "voice.unavailable")}
      reason={say(`voice.why.${obstacle}`)}
    >
      {denied && openSystemSettings && <Remedies openSettings={openSystemSettings} />}
    </Notice>
  );
}

interface NoticeProps {
  title: string;
  reason: string;
  children: ReactNode;
}

function Notice({ title, reason, children }: NoticeProps) {
  return (
    <>
      <EmptyState icon="mic-off-outline" message={title}>
        <Typography size="small" aria-live="polite" className="text-center">
          {reason}
        </Typography>
      </EmptyState>
      {children}
    </>
  );
}

function Remedies({ openSettings }: { openSettings(): void }) {
  const say = useSay();
  const { listen } = useActions("voice");
  return (
    <View className="flex-row gap-3">
      <ActionButton label={say("action.retry")} className="flex-1" onPress={listen} />
      <ActionButton label={say("action.openSettings")} className="flex-1" onPress={openSettings} />
    </View>
  );
}
