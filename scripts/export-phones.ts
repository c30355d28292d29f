import { statSync } from "node:fs";
import { join } from "node:path";

import { bundleFaults } from "./bundle-rules";
import { exportBundle, filesIn } from "./expo";

function megabytesIn(folder: string): string {
  const bytes = filesIn(folder).reduce((sum, path) => sum + statSync(path).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

for (const platform of ["android", "ios"] as const) {
  const folder = join("dist", platform);
  const faults = bundleFaults(exportBundle(platform, folder));
  const code = megabytesIn(join(folder, "_expo"));
  const assets = megabytesIn(join(folder, "assets"));
  console.log(`${platform}: code ${code}, fonts and pictures ${assets}`);
  for (const fault of faults) console.error(`${platform}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
