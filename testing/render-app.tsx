import { afterEach } from "@jest/globals";
import { act, render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Providers } from "@/components/shell/Providers";
import { testStores } from "@/lib/state/testing/test-stores";

const PHONE = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, left: 0, right: 0, bottom: 16 },
};

const running = [];

// Leaving the screen ends the stores' timers.
afterEach(() =>
  act(async () => running.splice(0).forEach(({ device }) => device.presence.set(false))),
);

/** Draws `element` on the real stores over a stand-in device, once the settings are read. */
export async function renderApp(element, device = {}) {
  const stores = testStores(device);
  running.push(stores);
  await new Promise((resolve) => {
    if (stores.settings.getState().loaded) resolve();
    stores.settings.subscribe(({ loaded }) => loaded && resolve());
  });
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <Providers stores={stores}>{element}</Providers>
    </SafeAreaProvider>,
  );
  // Icons draw themselves again once their font has loaded.
  await act(async () => {});
  return stores;
}
