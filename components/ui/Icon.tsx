import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps } from "react";

import { usePalette } from "./palette";
import type { Tone } from "./text-style";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Icons only decorate: the control around one carries the label. */
export function Icon({ name, size = 20, tone = "quiet" }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
