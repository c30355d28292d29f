import type { Page } from "@playwright/test";

/** Puts `values` where lib/device/storage.web.ts keeps them. The page must be at the app. */
export async function seedBrowser(page: Page, values: Record<string, string>): Promise<void> {
  await page.evaluate(async (json) => {
    const { settings, ...entries } = JSON.parse(json) as Record<string, string>;
    if (settings) localStorage.setItem("settings", settings);
    const opening = indexedDB.open("hindi-font-converter");
    opening.addEventListener("upgradeneeded", () => opening.result.createObjectStore("values"));
    await new Promise((resolve) => opening.addEventListener("success", resolve));
    const writing = opening.result.transaction("values", "readwrite");
    for (const [key, text] of Object.entries(entries)) writing.objectStore("values").put(text, key);
    await new Promise((resolve) => writing.addEventListener("complete", resolve));
    opening.result.close();
  }, JSON.stringify(values));
}
