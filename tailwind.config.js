// The values come from lib/appearance/palette.ts, through components/ui/palette.tsx.
const tokens = [
  "page",
  "card",
  "inset",
  "ink",
  "quiet",
  "divider",
  "outline",
  "accent",
  "onAccent",
  "tint",
  "danger",
];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./components/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(tokens.map((token) => [token, `var(--${token})`])),
    },
  },
};
