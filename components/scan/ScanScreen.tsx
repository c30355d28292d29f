import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { useActions, useSelected } from "@/components/hooks/stores";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Screen } from "@/components/ui/Screen";
import { useSay } from "@/components/ui/wording";

import { CropStep } from "./CropStep";
import { ResultStep } from "./ResultStep";
import { SourceStep } from "./SourceStep";

/** A screen, not a sheet: iOS cannot present the camera while a modal is closing. */
export function ScanScreen({ onLeave }: { onLeave(): void }) {
  const say = useSay();
  const job = useSelected("scan", (state) => state.job);
  const { stepBack, cancel, leave } = useActions("scan");
  const [confirming, setConfirming] = useState(false);

  useEffect(() => leave, [leave]);

  function discard() {
    setConfirming(false);
    cancel();
    onLeave();
  }

  function back() {
    if ("picture" in job) stepBack();
    else if (job.status === "done" && job.edited) setConfirming(true);
    else discard();
  }

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      back();
      return true;
    });
    return () => subscription.remove();
  });

  const step = job.status === "done" ? "result" : "picture" in job ? "crop" : "choose";
  return (
    <Screen title={say(`scan.title.${step}`)} onBack={back}>
      {job.status === "idle" && <SourceStep problem={job.problem} />}
      {job.status === "picking" && <SourceStep busy />}
      {"picture" in job && <CropStep {...job} />}
      {job.status === "done" && <ResultStep text={job.text} onCancel={back} onUsed={onLeave} />}
      <ConfirmSheet
        visible={confirming}
        title={say("scan.discardTitle")}
        message={say("scan.discardMessage")}
        confirmLabel={say("scan.discard")}
        onConfirm={discard}
        onCancel={() => setConfirming(false)}
      />
    </Screen>
  );
}
