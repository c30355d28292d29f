import NativeSlider from "@react-native-community/slider";

import { usePalette } from "@/components/ui/palette";

import type { SliderProps } from "./slider-props";

export function Slider({ label, min, max, value, onSlide, onSettle }: SliderProps) {
  const { accent, outline } = usePalette();
  return (
    <NativeSlider
      tapToSeek
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      step={1}
      value={value}
      // Phones report floats, and may report a value that was only set from here.
      onValueChange={(moved) => Math.round(moved) !== value && onSlide(Math.round(moved))}
      onSlidingComplete={(moved) => onSettle(Math.round(moved))}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={outline}
      thumbTintColor={accent}
      style={{ flex: 1, height: 44 }}
    />
  );
}
