import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { XML } from "expo/config-plugins";

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };

function node(cwd, program, ...args) {
  const options = { cwd, env, encoding: "utf8", stdio: "pipe", maxBuffer: 1e8 };
  return execFileSync(process.execPath, [require.resolve(program), ...args], options);
}

/** Generates the native projects as a phone build would, in a temporary copy of the project. */
export function prebuild() {
  const root = mkdtempSync(join(tmpdir(), "converter prebuild "));
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(name, join(root, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(root, "node_modules"), "junction");
  const generate = (...args) => node(root, "expo/bin/cli", "prebuild", "--no-install", ...args);
  generate();

  const read = (path) => readFileSync(join(root, path), "utf8");
  return {
    root,
    read,
    readXml: (path) => XML.parseXMLAsync(read(path)),
    generateAgain: () => generate("--no-clean"),
    remove: () => rmSync(root, { recursive: true }),
  };
}

/** The folder of each package that Gradle or CocoaPods would link, by the package's name. */
export function linkedPackages(platform) {
  const ask = (command, target) =>
    JSON.parse(node(".", "expo/bin/autolinking", command, "--platform", target, "--json"));
  const expoModules = ask("search", platform === "ios" ? "apple" : platform);
  const others = ask("react-native-config", platform).dependencies;
  return Object.fromEntries([
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path]),
    ...Object.entries(others)
      .filter(([, { platforms }]) => platforms[platform])
      .map(([name, { root }]) => [name, root]),
  ]);
}

/** Each permission of a release build, with the last API level that has it, once Gradle has merged. */
export async function mergedPermissions(appManifest, packageFolders) {
  const libraries = await Promise.all(
    packageFolders
      .map((folder) => join(folder, "android/src/main/AndroidManifest.xml"))
      .filter(existsSync)
      .map((path) => XML.parseXMLAsync(readFileSync(path, "utf8"))),
  );
  // The app's own declaration has the last word.
  const declared = new Map(
    [...libraries, appManifest]
      .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
      .map(({ $ }) => [$["android:name"].replace("android.permission.", ""), $]),
  );
  return Object.fromEntries(
    [...declared]
      .filter(([, $]) => $["tools:node"] !== "remove")
      .map(([name, $]) => [name, $["android:maxSdkVersion"] ?? "all"]),
  );
}
