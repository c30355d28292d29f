import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { copyOcrFiles } from "./copy-ocr-files";
import { expo } from "./expo";

const WEB_ROOT = "dist/web";
const STAMP = "dist/web.stamp";
const SOURCE_FOLDERS = ["app", "assets", "components", "lib", "public"];
const SOURCE_FILES = [
  "app.config.ts",
  "babel.config.js",
  "global.css",
  "metro.config.js",
  "package.json",
  "scripts/copy-ocr-files.ts",
  "tailwind.config.js",
];

function fingerprint(): string {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" }).map((name) => join(folder, name)),
  );
  const hash = createHash("sha256");
  for (const path of [...SOURCE_FILES, ...inFolders].sort()) {
    if (/\.test\.|testing/.test(path) || !statSync(path).isFile()) continue;
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest("hex");
}

const sources = fingerprint();
const built = existsSync(STAMP) && existsSync(join(WEB_ROOT, "index.html"));
if (!built || readFileSync(STAMP, "utf8") !== sources) {
  expo("export", "--platform", "web", "--output-dir", WEB_ROOT);
  copyOcrFiles(WEB_ROOT);
  writeFileSync(STAMP, sources);
}
