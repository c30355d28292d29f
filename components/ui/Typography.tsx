import { Text, type TextProps } from "react-native";

import { useTextStyle, type TextLook } from "./text-style";

type TypographyProps = TextProps & TextLook;

export function Typography({ size, tone, strong, mono, style, ...props }: TypographyProps) {
  return <Text {...props} style={[useTextStyle({ size, tone, strong, mono }), style]} />;
}
