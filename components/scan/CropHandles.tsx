import { Platform, View, type ViewProps } from "react-native";

import { classes } from "@/components/ui/classes";
import { useSay } from "@/components/ui/wording";
import type { Rect, Size } from "@/lib/scan/crop";
import { dragged, HANDLE, type Grip } from "@/lib/scan/grip";

interface CropHandlesProps {
  rect: Rect;
  shown: Size;
  onChange(rect: Rect): void;
}

const EDGES = [
  { name: "top", grip: { x: 0, y: -1 } },
  { name: "bottom", grip: { x: 0, y: 1 } },
  { name: "left", grip: { x: -1, y: 0 } },
  { name: "right", grip: { x: 1, y: 0 } },
] as const;

const CORNERS = ([-1, 1] as const).flatMap((x) => ([-1, 1] as const).map((y) => ({ x, y })));

/** A key press or a screen reader's swipe moves an edge by this share of the picture. */
const STEP = 0.02;
const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const ADJUSTABLE = [{ name: "increment" }, { name: "decrement" }];

/** Marks where the frame can be held. The four edges also work without dragging, as sliders. */
export function CropHandles(props: CropHandlesProps) {
  return (
    <>
      {CORNERS.map((grip) => (
        <Handle key={`${grip.x},${grip.y}`} grip={grip} mark="h-4 w-4" />
      ))}
      {EDGES.map((edge) => (
        <EdgeSlider key={edge.name} {...edge} {...props} />
      ))}
    </>
  );
}

function EdgeSlider({
  name,
  grip,
  rect,
  shown,
  onChange,
}: CropHandlesProps & (typeof EDGES)[number]) {
  const say = useSay();
  const at = { left: rect.x, right: rect.x + rect.w, top: rect.y, bottom: rect.y + rect.h }[name];

  function nudge(sign: number) {
    const by = { x: sign * STEP * shown.width, y: sign * STEP * shown.height };
    onChange(dragged(rect, grip, by, shown));
  }

  function onKeyDown({ key }: { key: string }) {
    if (ARROWS[key]) nudge(ARROWS[key]);
  }

  return (
    <Handle
      grip={grip}
      mark={grip.x === 0 ? "h-2 w-6" : "h-6 w-2"}
      accessible
      role="slider"
      aria-label={say(`scan.edge.${name}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(at * 100)}
      accessibilityActions={ADJUSTABLE}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      {...(Platform.OS === "web" && ({ tabIndex: 0, onKeyDown } as ViewProps))}
    />
  );
}

function Handle({ grip, mark, ...props }: ViewProps & { grip: Grip; mark: string }) {
  return (
    <View
      {...props}
      className="absolute items-center justify-center"
      style={{
        left: `${(grip.x + 1) * 50}%`,
        top: `${(grip.y + 1) * 50}%`,
        width: HANDLE,
        height: HANDLE,
        marginLeft: -HANDLE / 2,
        marginTop: -HANDLE / 2,
      }}
    >
      <View className={classes("rounded-full border border-onAccent bg-accent", mark)} />
    </View>
  );
}
