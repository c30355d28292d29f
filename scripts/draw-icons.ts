import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { chromiumOptions } from "./chromium";

const ROUNDED = "svg { border-radius: 22% }";
const MARK_ONLY = "#ground { display: none } #mark { scale: 0.8; transform-origin: center }";

/** Every picture comes from assets/icon.svg, restyled. */
const PICTURES = [
  { name: "icon", size: 1024, css: "" },
  { name: "adaptive", size: 1024, css: MARK_ONLY },
  { name: "splash", size: 512, css: ROUNDED },
  { name: "mark", size: 108, css: ROUNDED },
  { name: "favicon", size: 48, css: ROUNDED },
];

async function main() {
  const svg = readFileSync("assets/icon.svg", "utf8");
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, css } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
