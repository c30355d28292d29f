import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Typography } from "./Typography";

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** A further sentence or an action. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 rounded-xl border border-dashed border-outline px-6 py-10">
      <Icon name={icon} size={40} />
      <Typography tone="quiet" className="text-center">
        {message}
      </Typography>
      {children}
    </View>
  );
}
