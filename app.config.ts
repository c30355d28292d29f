import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Hindi Font Converter",
  slug: "legacy-hindi-font-converter",
  version,
  scheme: "hindifontconverter",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "org.hindifontconverter.app", supportsTablet: true },
  android: { package: "org.hindifontconverter.app" },
  web: { output: "single" },
  plugins: ["expo-router"],
};

export default config;
