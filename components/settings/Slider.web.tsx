import { useEffect, useEffectEvent, useRef } from "react";

import { usePalette } from "@/components/ui/palette";

import type { SliderProps } from "./slider-props";

/** The browser's own slider, since the package's web version cannot be worked with keys. */
export function Slider({ label, min, max, value, onSlide, onSettle }: SliderProps) {
  const input = useRef<HTMLInputElement>(null);
  const settle = useEffectEvent(onSettle);

  // React's onChange is the browser's `input` event; its `change` comes when the user lets go.
  useEffect(() => {
    const element = input.current;
    const listener = () => element && settle(element.valueAsNumber);
    element?.addEventListener("change", listener);
    return () => element?.removeEventListener("change", listener);
  }, []);

  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      min={min}
      max={max}
      value={value}
      onChange={(event) => onSlide(event.currentTarget.valueAsNumber)}
      style={{ flex: 1, minWidth: 0, height: 44, accentColor: usePalette().accent }}
    />
  );
}
