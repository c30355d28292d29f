import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

interface Manifest {
  name: string;
  version: string;
  license?: string;
  homepage?: string;
}

const PACKAGE_FOLDER = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;
const NOTICE_FILE = /^(licen[cs]e|notice|copying)/i;

function noticeOf(folder: string): string {
  const read = (name: string) => readFileSync(join(folder, name), "utf8").trim();
  const { name, version, license, homepage } = JSON.parse(read("package.json")) as Manifest;
  const texts = readdirSync(folder)
    .filter((file) => NOTICE_FILE.test(file))
    .map(read);
  const heading = [`${name} ${version}`, license, homepage].filter(Boolean).join(" · ");
  return [heading, ...texts].join("\n\n");
}

/** Writes the licence of every package that one of `sources` comes from, as its authors require. */
export function writeNotices(folder: string, sources: string[]): void {
  const packages = new Set(sources.flatMap((path) => PACKAGE_FOLDER.exec(path)?.[0] ?? []));
  const notices = [...packages].sort().map(noticeOf);
  const parts = ["This build includes the following packages.", ...notices];
  writeFileSync(join(folder, "THIRD-PARTY.txt"), `${parts.join(`\n\n${"-".repeat(80)}\n\n`)}\n`);
}
