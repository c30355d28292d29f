import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

import { GROUNDS } from "@/lib/appearance/palette";

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

/** Dark on light in both themes, with the standard's margin: many scanners read nothing else. */
export function QrCode({ text, label, size }: QrCodeProps) {
  const { modules, path } = useMemo(() => {
    const { data } = encode(text, { border: 4 });
    const squares = data.flatMap((row, y) => row.map((on, x) => (on ? `M${x} ${y}h1v1h-1z` : "")));
    return { modules: data.length, path: squares.join("") };
  }, [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-lg"
      style={{ backgroundColor: GROUNDS.light.card }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={GROUNDS.light.ink} />
      </Svg>
    </View>
  );
}
