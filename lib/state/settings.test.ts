import { beforeEach, expect, jest, test } from "@jest/globals";

import { pass, startApp } from "@/lib/history/testing/session";
import { DEFAULT_SETTINGS } from "@/lib/settings/settings";
import formatOne from "@/lib/storage/testing/format-1.json";
import { memoryStore } from "@/lib/storage/testing/memory-store";

beforeEach(() => void jest.useFakeTimers());

const valuesOf = (app) => app.settings.getState().values;
const storedIn = (storage) => JSON.parse(storage.values.get("settings"));

test("a fresh install has the defaults and writes nothing", async () => {
  const app = await startApp();
  expect(app.settings.getState()).toMatchObject({ values: DEFAULT_SETTINGS, loaded: true });
  expect(app.storage.values.size).toBe(0);
});

test("changes outlive a restart, and the defaults reach Convert", async () => {
  const app = await startApp();
  await app.change({ defaultDirection: "u2k" });
  await app.change({ defaultVariant: "055" });
  const next = await startApp(app.storage);
  expect(next.converter().draft).toMatchObject({ direction: "u2k", variant: "055" });
  expect(storedIn(app.storage)).toEqual({ version: 1, ...valuesOf(next) });
});

test("settings of format 1 open whole", async () => {
  const app = await startApp(memoryStore(formatOne));
  expect({ version: 1, ...valuesOf(app) }).toEqual(JSON.parse(formatOne.settings));
});

test("a bad field costs only itself, and what a later release wrote survives a change", async () => {
  const later = { version: 2, themeMode: "sepia", castPort: 9000, fontSize: 20 };
  const app = await startApp(memoryStore({ settings: JSON.stringify(later) }));
  expect(valuesOf(app)).toEqual({ ...DEFAULT_SETTINGS, castPort: 9000 });
  await app.change({ language: "hi" });
  expect(storedIn(app.storage)).toMatchObject({ ...later, language: "hi" });
});

test.each(["{", "null", "[]", "7"])(
  "damaged settings (%s) keep auto-save off",
  async (settings) => {
    const app = await startApp(memoryStore({ settings }));
    expect(valuesOf(app)).toEqual({ ...DEFAULT_SETTINGS, autoSave: false, historyLimit: 200 });
    expect(app.shown).toEqual(["settings.readFailed"]);
    await app.change({ themeMode: "dark" });
    expect(storedIn(app.storage)).toMatchObject({ autoSave: false, historyLimit: 200 });
  },
);

test("settings that cannot be read are not written over, and return when they can", async () => {
  const storage = memoryStore({ settings: '{"autoSave":true,"castPort":9000}' });
  storage.fails = (method) => method === "getItem";
  const app = await startApp(storage);
  await app.change({ themeMode: "dark" });
  expect(valuesOf(app)).toMatchObject({ themeMode: "dark", autoSave: false });
  expect(storedIn(storage)).toEqual({ autoSave: true, castPort: 9000 });

  storage.fails = () => false;
  await app.change({ language: "hi" });
  const wanted = { ...DEFAULT_SETTINGS, castPort: 9000, themeMode: "dark", language: "hi" };
  expect(valuesOf(app)).toEqual(wanted);
  expect(storedIn(storage)).toMatchObject(wanted);
});

test("a failed write warns, stays in memory and goes with the next change", async () => {
  const app = await startApp();
  app.storage.fails = (method) => method === "setItem";
  await app.change({ themeMode: "dark" });
  expect(app.shown).toEqual(["settings.writeFailed"]);
  expect(valuesOf(app).themeMode).toBe("dark");

  app.storage.fails = () => false;
  await app.change({ castPort: 9000 });
  expect(storedIn(app.storage)).toMatchObject({ themeMode: "dark", castPort: 9000 });
});

test("a change made while loading joins what was stored", async () => {
  const storage = memoryStore({ settings: '{"themeMode":"dark"}' });
  const release = storage.hold("getItem");
  const app = await startApp(storage);
  await app.change({ castPort: 9000 });
  expect(app.settings.getState().loaded).toBe(false);
  release();
  await pass();
  expect(valuesOf(app)).toMatchObject({ themeMode: "dark", castPort: 9000 });
  expect(storedIn(storage)).toMatchObject({ themeMode: "dark", castPort: 9000 });
});

test("a drag shows every step and stores a few, the last among them", async () => {
  const app = await startApp();
  for (let customHue = 1; customHue <= 120; customHue++) {
    app.settings.getState().slide({ customHue });
    expect(valuesOf(app).customHue).toBe(customHue);
    await pass(16);
  }
  await pass(500);
  expect(app.storage.calls.filter(([method]) => method === "setItem")).toHaveLength(4);
  expect(storedIn(app.storage).customHue).toBe(120);
});
