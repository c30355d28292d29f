import type { ReactNode } from "react";
import { View } from "react-native";

import { Panel } from "@/components/ui/Panel";
import { Typography } from "@/components/ui/Typography";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Panel className="gap-3">
      <Typography strong role="heading" aria-level={2}>
        {title}
      </Typography>
      {children}
    </Panel>
  );
}

export function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <Typography size="small" tone="quiet">
        {label}
      </Typography>
      {children}
    </View>
  );
}
