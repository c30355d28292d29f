import { router, Stack } from "expo-router";

import { ScanScreen } from "@/components/scan/ScanScreen";

export default function ScanRoute() {
  return (
    <>
      {/* On iOS, dragging the crop's left edge would otherwise swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScanScreen onLeave={() => router.dismissTo("/")} />
    </>
  );
}
