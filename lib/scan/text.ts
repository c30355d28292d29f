/** A bar that touches a Hindi word, or ends its line, is a danda. One between cells is not. */
const DANDA = /([\u0900-\u0963])(?:\|| \|$| ।)/gm;
const READABLE = /[\u0904-\u0939\u0958-\u0961०-९A-Za-z\d]/;

/** A recogniser's text made fit for the input; empty when it found only specks. */
export function tidyRecognized(text: string): string {
  if (!READABLE.test(text)) return "";
  return text
    .split("\n")
    .map((line) => line.trim())
    .join("\n")
    .replace(DANDA, "$1।")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}
