import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  reporter: "list",
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 740 },
    permissions: ["clipboard-read", "clipboard-write"],
  },
});
