import { memo, useMemo } from "react";
import { Pressable, ScrollView } from "react-native";

import { useSelected } from "@/components/hooks/stores";
import { Typography } from "@/components/ui/Typography";
import { useSay } from "@/components/ui/wording";
import { onDottedCircle } from "@/lib/appearance/dotted-circle";
import { hiddenKeysFor } from "@/lib/editor/hidden-keys";

/** The KrutiDev keys that phone keyboards hide, each labelled with what it makes. */
export const KeyRow = memo(function KeyRow({ onKey }: { onKey(key: string): void }) {
  const say = useSay();
  const variant = useSelected("converter", (state) => state.draft.variant);
  const keys = useMemo(() => hiddenKeysFor(variant), [variant]);
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={say("convert.hiddenKeys")}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="flex-1"
    >
      {keys.map(({ key, makes }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={`${makes} (${key})`}
          onPress={() => onKey(key)}
          className="min-h-11 min-w-[52px] flex-row items-center justify-center gap-1.5 border-r border-divider px-2 active:bg-tint"
        >
          <Typography strong>{onDottedCircle(makes)}</Typography>
          <Typography mono size="caption" tone="quiet">
            {key}
          </Typography>
        </Pressable>
      ))}
    </ScrollView>
  );
});
