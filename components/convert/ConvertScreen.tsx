import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { useDirectionOptions } from "@/components/hooks/conversion-options";
import { useActions, useSelected } from "@/components/hooks/stores";
import { useKeyboardOpen } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { Typography } from "@/components/ui/Typography";
import { useSay } from "@/components/ui/wording";

import { InputPanel } from "./InputPanel";
import { Masthead } from "./Masthead";
import { OutputPanel } from "./OutputPanel";

interface ConvertScreenProps {
  /** Buttons of other features, for the toolbars under the input and the output. */
  inputTools?: ReactNode;
  outputTools?: ReactNode;
}

/** A browser says nothing of its keyboard; the window only becomes shorter than this. */
const SHORT_WINDOW = 520;

export function ConvertScreen({ inputTools, outputTools }: ConvertScreenProps) {
  const say = useSay();
  const [focused, setFocused] = useState(false);
  const keyboardOpen = useKeyboardOpen();
  const short = useWindowDimensions().height < SHORT_WINDOW;
  // With a keyboard in the way, the two texts get the room.
  const cramped = focused && (keyboardOpen || short);

  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 pt-1 md:gap-3"
      >
        {!cramped && <Masthead />}
        {!cramped && <DirectionSwitch />}
        <InputPanel
          tools={inputTools}
          focused={focused}
          cramped={cramped}
          onFocusChange={setFocused}
        />
        <OutputPanel tools={outputTools} following={focused} cramped={cramped} />
        {!cramped && (
          <Typography size="caption" tone="quiet" className="-mt-1 text-center md:mb-1">
            {say("convert.monospace")}
          </Typography>
        )}
      </ScrollView>
    </Screen>
  );
}

function DirectionSwitch() {
  const say = useSay();
  return (
    <Segments
      label={say("direction.label")}
      value={useSelected("converter", (state) => state.draft.direction)}
      options={useDirectionOptions()}
      onChange={useActions("converter").setDirection}
    />
  );
}
