import { View } from "react-native";

import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useSay } from "@/components/ui/wording";

interface RecoveryProps {
  reason: "crashed" | "missing";
  onReturn(): void;
}

/** The way back from an unexpected error or an unknown address. The stores keep the input. */
export function Recovery({ reason, onReturn }: RecoveryProps) {
  const say = useSay();
  return (
    <Screen title={say("app.name")}>
      <View className="flex-1 justify-center">
        <EmptyState icon="alert-circle-outline" message={say(`recovery.${reason}`)}>
          <ActionButton label={say("recovery.return")} look="filled" onPress={onReturn} />
        </EmptyState>
      </View>
    </Screen>
  );
}
