const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];
const viewPackages = {
  regex: "^(react|react-native.*|expo.*|@expo.*|@react-native.*|nativewind)(/|$)",
  message: "Domains and stores run in plain Node.",
};

/** Lets `files` import the listed project folders and no others. */
function layer(files, folders, ...banned) {
  const allowed = folders.length > 0 ? `(?!(${folders.join("|")})(/|$))` : "";
  const outside = {
    regex: `^@/${allowed}`,
    message: "Imports point one way: see docs/architecture.md.",
  };
  const relative = { regex: "^\\.\\./(?!\\.\\./assets/)", message: "Use @/ between folders." };
  const standIns = { regex: "(^|/)testing(/|$)", message: "Stand-ins are for tests." };
  return {
    files,
    ignores: tests,
    rules: {
      "no-restricted-imports": ["error", { patterns: [outside, relative, standIns, ...banned] }],
    },
  };
}

/** Each domain folder under lib/, with the other domains that it may import. */
const domains = {
  krutidev: [],
  appearance: [],
  wording: [],
  voice: [],
  scan: [],
  editor: ["krutidev"],
  formula: ["krutidev"],
  cast: ["krutidev", "editor", "appearance", "wording"],
  storage: [],
  history: ["krutidev", "editor", "storage"],
  settings: ["krutidev", "appearance", "wording", "storage"],
};
const inLib = (name) => `lib/${name}`;
const allDomains = Object.keys(domains).map(inLib);
const forViews = [...allDomains, "lib/state", "components/ui", "components/hooks", "assets"];
const features = ["convert", "history", "formula", "settings", "voice", "scan", "cast", "shell"];

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "test-results"] },
  expo,
  // Without this, `@/` is not resolved in a checkout whose path has brackets.
  { settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } } },
  { rules: { "import/no-cycle": ["error", { ignoreExternal: true }] } },
  ...Object.entries(domains).map(([name, uses]) =>
    layer([`lib/${name}/**`], [...[name, ...uses].map(inLib), "assets"], viewPackages),
  ),
  layer(["lib/state/**"], [...allDomains, "lib/state"], viewPackages),
  layer(["lib/device/**"], [...allDomains, "lib/device"]),
  layer(["components/ui/**"], ["lib/appearance", "lib/wording", "components/ui"]),
  layer(["components/hooks/**"], [...allDomains, "lib/state", "components/ui"]),
  ...features.map((name) => layer([`components/${name}/**`], [...forViews, `components/${name}`])),
  layer(["app/**"], ["components", "lib/state"]),
  layer(["app/_layout.tsx"], ["components", "lib/state", "lib/device", "global\\.css"]),
  layer(["preview/**"], [...allDomains, "preview", "package\\.json"]),
  {
    files: ["*.js", "plugins/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
