import "@/global.css";

import { router, type ErrorBoundaryProps } from "expo-router";

import { AppFrame } from "@/components/shell/AppFrame";
import { Providers } from "@/components/shell/Providers";
import { Recovery } from "@/components/shell/Recovery";
import { device } from "@/lib/device";
import { createStores } from "@/lib/state/stores";

// The stores live outside React, so an error in a screen cannot take the user's text with it.
const stores = createStores(device);

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return <AppFrame stores={stores} />;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  async function returnToConvert() {
    await retry();
    router.replace("/");
  }
  return (
    <Providers stores={stores}>
      <Recovery reason="crashed" onReturn={returnToConvert} />
    </Providers>
  );
}
