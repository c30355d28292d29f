import axe from "axe-core";

import { expect } from "./app";

/** Runs in the page. Marks inside running text are exempt, as in WCAG. */
function smallControls() {
  const roles = ["button", "tab", "radio", "switch", "slider", "checkbox"];
  const controls = ["input, select, textarea", ...roles.map((role) => `[role=${role}]`)].join();
  return [...document.querySelectorAll(controls)]
    .filter((node) => !node.closest("[data-testid=convert-output], [aria-hidden=true]"))
    .filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 43.5;
    })
    .map((node) => node.getAttribute("aria-label") ?? node.outerHTML);
}

/** Runs in the page. A browser has no system text size, so this does what a phone's would. */
function enlargeText(scale) {
  const texts = [...document.querySelectorAll("[dir], input, textarea")].filter(
    ({ style, dataset }) => style.fontSize && !/ionicons/i.test(style.fontFamily) && !dataset.large,
  );
  for (const { style, dataset } of texts) {
    dataset.large = "true";
    style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
  }
}

/** All that axe-core finds, of any impact. */
export async function accessFaults(page, options = {}) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((given) => window.axe.run(document, given), options);
  return violations.map(({ id, impact, nodes }) => ({ id, impact, html: nodes[0].html }));
}

/** Checks what the page shows now, and leaves a picture of it in test-results/. */
export async function audit(page, path, textScale = 1) {
  if (textScale !== 1) await page.evaluate(enlargeText, textScale);
  await page.screenshot({ path, animations: "disabled" });
  const faults = await accessFaults(page, { preload: false });
  const serious = faults.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect.soft(serious, path).toEqual([]);
  expect.soft(await page.evaluate(smallControls), path).toEqual([]);
}
