import { button, clipboardText, expect, input, output, test } from "./support/app";

const LINE = "dk;kZy; esa vkt lHkh deZpkjh le; ij mifLFkr gSaA";
const HINDI = "कार्यालय में आज सभी कर्मचारी समय पर उपस्थित हैं।";

const writeKrutiDev = (page) => page.getByRole("radio", { name: "Unicode→KrutiDev" });

test.beforeEach(({ page }) => page.goto("/"));

test("acceptance 1: typed KrutiDev reads as Hindi", async ({ page }) => {
  await expect(output(page)).toHaveText("Paste or type text to convert");
  await input(page).pressSequentially("ueLrs");
  await expect(output(page)).toHaveText("नमस्ते");
});

test("acceptance 2: typed Hindi is written as KrutiDev", async ({ page }) => {
  await writeKrutiDev(page).click();
  await input(page).pressSequentially("किताब");
  await expect(output(page)).toHaveText("fdrkc");
});

test("acceptance 3: Swap gives back the typist's own spelling", async ({ page }) => {
  await input(page).fill("çdkj eas");
  await page.getByTestId("convert-swap").click();
  await expect(input(page)).toHaveValue("प्रकार में");
  await expect(writeKrutiDev(page)).toBeChecked();
  await expect(output(page)).toHaveText("çdkj eas");
});

test("a long Windows document is pasted, copied part by part, and loses nothing", async ({
  page,
}) => {
  await input(page).fill("igykA");
  await page.evaluate((text) => navigator.clipboard.writeText(text), `${LINE}\r\n`.repeat(500));
  await input(page).press("ControlOrMeta+a");
  await input(page).press("ControlOrMeta+v");
  await expect(page.getByText("Text truncated at 20,000 characters.")).toBeVisible();

  await page.getByTestId("convert-copy").click();
  const first = await clipboardText(page);
  expect(await output(page).innerText()).toBe(first);
  await button(page, "Next part").click();
  await page.getByTestId("convert-copy").click();
  expect(first + (await clipboardText(page))).toBe(`${HINDI}\n`.repeat(500));
});

test("Clear and Paste can be undone", async ({ page }) => {
  await input(page).fill(LINE);
  await button(page, "Clear").click();
  await button(page, "Undo").click();
  await page.evaluate(() => navigator.clipboard.writeText("ueLrs"));
  await button(page, "Paste").click();
  await expect(output(page)).toHaveText("नमस्ते");
  await button(page, "Undo").click();
  await expect(output(page)).toHaveText(HINDI);
});

test("the user overrules the guesses at English", async ({ page }) => {
  await input(page).fill(";g Online Form dk tax");
  await expect(output(page)).toHaveText("यह Online Form का जंग");

  for (let letters = 0; letters < 3; letters++) await input(page).press("Shift+ArrowLeft");
  await button(page, "Keep as English").click();
  await expect(output(page)).toHaveText("यह Online Form का tax");

  await output(page).getByText("Online Form").click();
  await expect(output(page)).not.toContainText("Online");
  await button(page, "Undo").click();
  await expect(output(page)).toContainText("Online");

  await page.getByRole("switch", { name: "Keep English" }).click();
  await expect(output(page)).toHaveText(/^[^A-Za-z]+tax$/);
});

test("the key row types at the caret", async ({ page }) => {
  await input(page).fill("e ls");
  await input(page).press("Home");
  await button(page, "क्र (Ø)").click();
  await page.keyboard.type("k");
  await expect(input(page)).toHaveValue("Øke ls");
});

test("a key refused at the limit leaves the caret where it was", async ({ page }) => {
  await input(page).fill("dk ".repeat(6_666) + "dk");
  await input(page).press("ControlOrMeta+Home");
  await page.keyboard.type("x");
  await page.keyboard.press("Delete");
  expect((await input(page).inputValue()).slice(0, 5)).toBe("k dk ");
});

test("the wrong direction is mended in one tap, and what the font lacks is named", async ({
  page,
}) => {
  await input(page).fill(`${HINDI} शुल्क ₹ 50`);
  await button(page, "Switch direction").click();
  await expect(output(page)).toContainText(LINE);
  await expect(page.getByText("KrutiDev cannot draw ₹.")).toBeVisible();
});

test("the variant changes how digits read", async ({ page }) => {
  await input(page).fill('o"kZ 2024');
  await page.getByTestId("convert-variant").selectOption("020");
  await expect(output(page)).toHaveText("वर्ष २०२४");
});

test("above a keyboard, the output of the word being typed stays in view", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 420 });
  await input(page).fill(`${LINE}\n\n`.repeat(200));
  await input(page).press("ControlOrMeta+Home");
  for (let lines = 0; lines < 150; lines++) await page.keyboard.press("ArrowDown");
  await page.keyboard.type(" www.example.org ");
  await expect(output(page).getByText("www.example.org", { exact: true })).toBeInViewport();
  await expect(input(page)).toBeInViewport({ ratio: 1 });
});
