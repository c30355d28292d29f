import { View, type ViewProps } from "react-native";

import { classes } from "./classes";

export function Panel({ className, ...props }: ViewProps) {
  return (
    <View
      {...props}
      className={classes("rounded-xl border border-divider bg-card p-4", className)}
    />
  );
}
