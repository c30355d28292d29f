import { button, expect, input, test } from "./support/app";

test("the web build says why it cannot listen, and never touches the microphone", async ({
  page,
}) => {
  await page.addInitScript(() => {
    const forbidden = function () {
      throw new Error("The microphone was asked for");
    };
    window.SpeechRecognition = window.webkitSpeechRecognition = forbidden;
    navigator.mediaDevices.getUserMedia = forbidden;
  });
  await page.goto("/");
  await input(page).fill("ueLrs");
  await button(page, "Mic").click();
  const sheet = page.getByTestId("voice-sheet");
  await expect(sheet).toContainText("Voice input is unavailable");
  await expect(sheet).toContainText("no on-device speech recogniser");
  await button(page, "Close").click();
  await expect(sheet).toBeHidden();
  await expect(input(page)).toHaveValue("ueLrs");
});
