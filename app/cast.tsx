import { router } from "expo-router";

import { CastScreen } from "@/components/cast/CastScreen";

export default function CastRoute() {
  return <CastScreen onBack={() => router.dismissTo("/")} />;
}
