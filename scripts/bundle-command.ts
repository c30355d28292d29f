import { join } from "node:path";

import { buildSync } from "esbuild";

import { writeNotices } from "./notices";

/** Bundles the preview command into one file, so that the installed package needs no other. */
export function bundleCommand(folder: string): void {
  const { metafile } = buildSync({
    entryPoints: ["preview/cli.ts"],
    outfile: join(folder, "cli.js"),
    bundle: true,
    platform: "node",
    target: "node20",
    charset: "utf8",
    metafile: true,
  });
  writeNotices(folder, Object.keys(metafile.inputs));
}
