import { router } from "expo-router";

import { Recovery } from "@/components/shell/Recovery";

export default function NotFoundRoute() {
  return <Recovery reason="missing" onReturn={() => router.dismissTo("/")} />;
}
