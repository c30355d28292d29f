import { copyFileSync, mkdirSync } from "node:fs";
import { basename, join } from "node:path";

import { OCR_FILES } from "@/lib/scan/ocr-files";

const { folder, worker, core, languages } = OCR_FILES;

const SOURCES = [
  `tesseract.js/dist/${worker}`,
  `tesseract.js/dist/${worker}.LICENSE.txt`,
  `tesseract.js-core/${core}`,
  `tesseract.js-core/${core.replace(/js$/, "wasm")}`,
  "tesseract.js-core/LICENSE",
  ...languages.map((code) => `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`),
];

/** Puts the text recogniser and its data beside the web build. */
export function copyOcrFiles(webRoot: string): void {
  mkdirSync(join(webRoot, folder), { recursive: true });
  for (const source of SOURCES) {
    copyFileSync(require.resolve(source), join(webRoot, folder, basename(source)));
  }
}
