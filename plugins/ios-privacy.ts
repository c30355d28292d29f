import { readFileSync } from "node:fs";
import { join } from "node:path";

import { CodeGenerator, IOSConfig, withPodfile, type ConfigPlugin } from "expo/config-plugins";

const FETCHER_FILE = "OfflineFetcher.m";

/** Lines for the Podfile, each put below its anchor. A missing anchor fails the prebuild. */
const PODFILE_LINES = [
  {
    tag: "metrics-hook",
    anchor: /^require 'json'/,
    line: "require_relative '../plugins/ios/metrics'",
  },
  {
    // The releases whose source was read. A later one could send from another file.
    tag: "metrics-versions",
    anchor: /^\s*use_expo_modules!/,
    line: "  pod 'GoogleDataTransport', '>= 10.0.0', '<= 10.1.1'",
  },
  {
    tag: "metrics-removal",
    anchor: /^\s*post_install do \|installer\|/,
    line: "    remove_metrics_uploader(installer)",
  },
];

const withNoMetricsUploader: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    const podfile = mod.modResults;
    for (const { tag, anchor, line } of PODFILE_LINES) {
      const addition = { tag, anchor, newSrc: line, offset: 1, comment: "#" };
      podfile.contents = CodeGenerator.mergeContents({
        ...addition,
        src: podfile.contents,
      }).contents;
    }
    return mod;
  });

/** ML Kit has no switch for its metrics, so both of the open-source libraries it sends with are shut. */
const withIosPrivacy: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(withNoMetricsUploader(config), {
    filePath: FETCHER_FILE,
    contents: readFileSync(join(__dirname, "ios", FETCHER_FILE), "utf8"),
    overwrite: true,
  });

export default withIosPrivacy;
