import { test as base, expect } from "@playwright/test";

import { startPreview } from "@/preview/server";

export { expect };

/** Every browser test runs against the real preview, and fails on an error or an outside request. */
export const test = base.extend({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) => {
      const preview = await startPreview({ root: "dist/web", port: 0, castAddress: "127.0.0.1" });
      await provide(preview);
      await preview.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ preview }, provide) => provide(preview.url),

  context: async ({ context }, provide) => {
    const faults = [];
    const check = (url) => {
      const { hostname } = new URL(url);
      if (hostname !== "" && hostname !== "127.0.0.1") faults.push(`Request to ${url}`);
    };
    context.on("request", (request) => check(request.url()));
    context.on("page", (page) => page.on("websocket", (socket) => check(socket.url())));
    context.on("weberror", (error) => faults.push(String(error.error())));
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export const input = (page) => page.getByTestId("convert-input");
export const output = (page) => page.getByTestId("convert-output");
export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const openTab = (page, name) => page.getByRole("tab", { name }).click();
export const clipboardText = (page) => page.evaluate(() => navigator.clipboard.readText());
