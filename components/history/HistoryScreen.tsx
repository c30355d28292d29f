import { Screen } from "@/components/ui/Screen";
import { useSay } from "@/components/ui/wording";

export function HistoryScreen() {
  const say = useSay();
  return <Screen title={say("tab.history")}>{null}</Screen>;
}
