import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { ActionButton } from "@/components/ui/ActionButton";
import { Typography } from "@/components/ui/Typography";

/** In a browser a press would take the focus from the input, and with it the keyboard. */
export const KEEPS_FOCUS =
  Platform.OS === "web" ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

export function Toolbar({ children }: { children: ReactNode }) {
  return <View className="flex-row border-t border-divider px-1">{children}</View>;
}

interface AdviceProps {
  message: string;
  action?: { label: string; onPress(): void };
}

/** A line inside a panel that says something about its text, with at most one action. */
export function Advice({ message, action }: AdviceProps) {
  return (
    <View role="status" className="flex-row items-center border-t border-divider bg-inset pl-3">
      <Typography size="caption" className="flex-1 py-1.5 pr-2">
        {message}
      </Typography>
      {action && <ActionButton {...action} look="plain" className="max-w-[55%] px-3" />}
    </View>
  );
}
