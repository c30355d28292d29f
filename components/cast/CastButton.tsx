import { router } from "expo-router";

import { useSelected } from "@/components/hooks/stores";
import { ActionButton } from "@/components/ui/ActionButton";
import { useSay } from "@/components/ui/wording";

/** Opens Cast from Convert's toolbar, and shows there that a cast is live and how many watch. */
export function CastButton() {
  const say = useSay();
  const live = useSelected("cast", ({ state }) => state === "running");
  const count = useSelected("cast", ({ clients }) => clients);
  return (
    <ActionButton
      layout="tool"
      look={live ? "filled" : "quiet"}
      icon={live ? "radio-outline" : "desktop-outline"}
      label={live ? say("cast.live", { count }) : say("cast.title")}
      aria-label={live ? say("cast.liveLabel", { count }) : say("cast.title")}
      testID="cast-open"
      onPress={() => router.navigate("/cast")}
    />
  );
}
