const ignored = ["/node_modules/", "<rootDir>/(dist|e2e|android|ios)/"];
const aliases = { "^@/(.*)$": "<rootDir>/$1" };
const needsReactNative = ["**/*.test.tsx", "**/lib/device/**/*.test.ts"];

module.exports = {
  projects: [
    {
      displayName: "unit",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts", "!**/lib/device/**"],
      testPathIgnorePatterns: ignored,
      moduleNameMapper: aliases,
      transform: {
        "\\.tsx?$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
      },
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testMatch: needsReactNative,
      testPathIgnorePatterns: ignored,
      resolver: "react-native-worklets/jest/resolver.js",
      moduleNameMapper: { "\\.css$": "<rootDir>/testing/no-styles.js", ...aliases },
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      transformIgnorePatterns: [
        "/node_modules/(?!(@?react-native|@?expo|@shopify/flash-list|nativewind|standard-navigation|uqr))",
      ],
    },
  ],
};
