import { expect, test } from "@jest/globals";
import { existsSync, readFileSync } from "node:fs";

const ROOT = "node_modules/expo-speech-recognition";
const KOTLIN = "android/src/main/java/expo/modules/speechrecognition";
const source = (path) => readFileSync(`${ROOT}/${path}`, "utf8");

test("both native modules have the function without which the adapter will not listen", () => {
  const declaration = 'Function("canRecognizeOnDevice")';
  expect(source(`${KOTLIN}/ExpoSpeechRecognitionModule.kt`)).toContain(declaration);
  expect(source("ios/ExpoSpeechRecognitionModule.swift")).toContain(declaration);
});

test("iOS refuses a language with no on-device model, and never drops the requirement", () => {
  const swift = source("ios/ExpoSpeechRecognizer.swift");
  expect(swift).toMatch(/&& !recognizer\.supportsOnDeviceRecognition \{[^}]*return\s*\}/);
  expect(swift).not.toContain("if recognizer.supportsOnDeviceRecognition");
});

test("Android refuses the network recogniser, and logs no transcript", () => {
  const kotlin = source(`${KOTLIN}/ExpoSpeechService.kt`);
  expect(kotlin).toMatch(/options\.requiresOnDeviceRecognition == true -> \{\s*throw/);
  const logged = kotlin.match(/\b(log|Log\.\w)\(.*/g);
  expect(logged.filter((line) => /\$\{?\w*(result|transcript|nonEmpty)/i.test(line))).toEqual([]);
});

test("the module has no prebuilt artefact that Expo could take instead of the source", () => {
  expect(JSON.parse(source("expo-module.config.json")).android.publication).toBeUndefined();
  const prebuilt = [
    `${ROOT}/local-maven-repo`,
    `${ROOT}/prebuilds`,
    `${ROOT}/spm.config.json`,
    "node_modules/expo-modules-autolinking/external-configs/ios/expo-speech-recognition",
  ];
  expect(prebuilt.filter((path) => existsSync(path))).toEqual([]);
});
