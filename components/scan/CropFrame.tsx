import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Rect, Size } from "@/lib/scan/crop";
import { dragged, gripAt, HANDLE, type Grip } from "@/lib/scan/grip";

import { CropHandles } from "./CropHandles";

interface CropFrameProps {
  rect: Rect;
  /** The picture's size on the screen. */
  shown: Size;
  enabled: boolean;
  onChange(rect: Rect): void;
  /** The picture. */
  children: ReactNode;
}

const MARGIN = HANDLE / 2;

/** The frame follows the finger on the UI thread, and reports where it was let go. */
export function CropFrame({ rect, shown, enabled, onChange, children }: CropFrameProps) {
  const { width, height } = shown;
  const live = useSharedValue(rect);
  const hold = useSharedValue<{ grip: Grip; x: number; y: number; from: Rect } | null>(null);

  useEffect(() => live.set(rect), [live, rect]);

  const pan = Gesture.Pan()
    .withTestId("crop-drag")
    .enabled(enabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const from = live.get();
      const grip = gripAt({ x: x - MARGIN, y: y - MARGIN }, from, shown);
      hold.set(grip && { grip, x, y, from });
    })
    .onUpdate(({ x, y }) => {
      const held = hold.get();
      if (held) live.set(dragged(held.from, held.grip, { x: x - held.x, y: y - held.y }, shown));
    })
    .onFinalize(() => scheduleOnRN(onChange, live.get()));

  // The borders of a view that covers the picture are the shade around the frame.
  const shade = useAnimatedStyle(() => {
    const { x, y, w, h } = live.get();
    return {
      borderLeftWidth: x * width,
      borderTopWidth: y * height,
      borderRightWidth: Math.max(0, 1 - x - w) * width,
      borderBottomWidth: Math.max(0, 1 - y - h) * height,
    };
  });

  const frame = useAnimatedStyle(() => {
    const { x, y, w, h } = live.get();
    return {
      left: MARGIN + x * width,
      top: MARGIN + y * height,
      width: w * width,
      height: h * height,
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={{ padding: MARGIN }}>
        <View className="items-center justify-center" style={{ width, height }}>
          {children}
          <Animated.View style={[StyleSheet.absoluteFill, { borderColor: "#00000099" }, shade]} />
        </View>
        <Animated.View testID="crop-frame" style={[{ position: "absolute" }, frame]}>
          <View className="absolute inset-0 border-2 border-accent" />
          {enabled && <CropHandles rect={rect} shown={shown} onChange={onChange} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
