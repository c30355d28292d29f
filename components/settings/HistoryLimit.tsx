import { useState } from "react";

import { useActions } from "@/components/hooks/stores";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Segments } from "@/components/ui/Segments";
import { useSay } from "@/components/ui/wording";
import { HISTORY_LIMITS, type Settings } from "@/lib/settings/settings";

import { Labelled } from "./parts";
import { useSetting } from "./use-setting";

const OPTIONS = HISTORY_LIMITS.map((value) => ({ value, label: String(value) }));

export function HistoryLimit() {
  const say = useSay();
  const { exceeds } = useActions("history");
  const { value, onChange } = useSetting("historyLimit");
  const [wanted, setWanted] = useState(value);
  const [asking, setAsking] = useState(false);

  async function choose(limit: Settings["historyLimit"]) {
    const deletes = await exceeds(limit);
    if (!deletes) return onChange(limit);
    setWanted(limit);
    setAsking(true);
  }

  function confirm() {
    setAsking(false);
    onChange(wanted);
  }

  return (
    <Labelled label={say("settings.historyLimit")}>
      <Segments
        label={say("settings.historyLimit")}
        value={value}
        options={OPTIONS}
        onChange={(limit) => void choose(limit)}
      />
      <ConfirmSheet
        visible={asking}
        title={say("settings.lowerTitle")}
        message={say("settings.lowerMessage", { limit: wanted })}
        confirmLabel={say("settings.lowerConfirm")}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </Labelled>
  );
}
