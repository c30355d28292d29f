import { Screen } from "@/components/ui/Screen";
import { useSay } from "@/components/ui/wording";

export function FormulaScreen() {
  const say = useSay();
  return <Screen title={say("tab.formula")}>{null}</Screen>;
}
