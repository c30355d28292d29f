import { useActions, useSelected } from "@/components/hooks/stores";
import type { Settings } from "@/lib/settings/settings";

/** One setting, as the props of the control that edits it. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { update } = useActions("settings");
  return {
    value: useSelected("settings", (state) => state.values[name]),
    onChange: (value: Settings[Name]) => update({ [name]: value }),
  };
}
