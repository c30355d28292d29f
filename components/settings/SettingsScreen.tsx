import { Screen } from "@/components/ui/Screen";
import { useSay } from "@/components/ui/wording";

export function SettingsScreen() {
  const say = useSay();
  return <Screen title={say("tab.settings")}>{null}</Screen>;
}
