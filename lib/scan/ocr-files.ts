/** What the web build serves for tesseract.js, whose own defaults point at a CDN. */
export const OCR_FILES = {
  folder: "ocr",
  worker: "worker.min.js",
  core: "tesseract-core-simd-lstm.js",
  /** English first: the Hindi model misreads the digit 1, and gets the last word when it leads. */
  languages: ["eng", "hin"],
} as const;
