import { basename } from "node:path";

const FONTS = [
  "Ionicons.ttf",
  "NotoSansDevanagari_400Regular.ttf",
  "NotoSansDevanagari_600SemiBold.ttf",
];

const UNWANTED = {
  "for the web only":
    /tesseract|traineddata|node_modules\/(react-native-web|idb-keyval)\/|^\/?(app|components|lib)\/.*\.web\.tsx?$|^\/?preview\//,
  "for tests only":
    /node_modules\/(@testing-library|@jest|@playwright|@anthro-ai|fast-check)\/|^(?!.*node_modules).*(\btesting\/|\.test\.)/,
};

/** What is wrong with a phone bundle made of these source files. */
export function bundleFaults(sources: string[]): string[] {
  const fonts = sources.filter((path) => /\.[ot]tf$/.test(path)).map((path) => basename(path));
  return [
    ...Object.entries(UNWANTED).flatMap(([reason, pattern]) =>
      sources.filter((path) => pattern.test(path)).map((path) => `${path} is ${reason}.`),
    ),
    ...fonts.filter((font) => !FONTS.includes(font)).map((font) => `${font} is not a font we use.`),
    ...FONTS.filter((font) => !fonts.includes(font)).map((font) => `${font} is missing.`),
  ];
}
