import { View } from "react-native";

import { ActionButton } from "./ActionButton";
import { Sheet } from "./Sheet";
import { Typography } from "./Typography";
import { useSay } from "./wording";

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something is lost. `Alert.alert` does nothing on the web. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  ...sheet
}: ConfirmSheetProps) {
  const say = useSay();
  return (
    <Sheet {...sheet} onClose={onCancel}>
      <Typography>{message}</Typography>
      <View className="flex-row gap-3">
        <ActionButton label={say("action.cancel")} className="flex-1" onPress={onCancel} />
        <ActionButton
          label={confirmLabel}
          look="danger"
          className="flex-1 border border-danger"
          onPress={onConfirm}
        />
      </View>
    </Sheet>
  );
}
