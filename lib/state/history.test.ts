import { beforeEach, describe, expect, jest, test } from "@jest/globals";

import { storedEntries } from "@/lib/history/testing/entries";
import { inputsAfterRestart, pass, startApp } from "@/lib/history/testing/session";
import { memoryStore } from "@/lib/storage/testing/memory-store";

beforeEach(() => void jest.useFakeTimers({ now: 1_800_000_000_000 }));

describe("saving", () => {
  test("a copy saves the whole conversion", async () => {
    const app = await startApp();
    await app.copy("ueLrs");
    const next = await startApp(app.storage);
    await next.history().load();
    expect(next.history().entries).toEqual([
      expect.objectContaining({
        direction: "k2u",
        variant: "010",
        input: "ueLrs",
        output: "नमस्ते",
        source: "typed",
        createdAt: 1_800_000_000_000,
      }),
    ]);
  });

  test("a share saves, with the source", async () => {
    const app = await startApp();
    app.converter().append("किताब", "voice");
    await app.converter().share();
    await pass();
    expect(app.history().entries).toMatchObject([{ output: "fdrkc", source: "voice" }]);
  });

  test("three idle seconds save, counted from the last key", async () => {
    const app = await startApp();
    app.converter().type("ue");
    await pass(2_000);
    app.converter().type("ueLrs");
    await pass(2_999);
    expect(app.inputs()).toEqual([]);
    await pass(1);
    expect(app.inputs()).toEqual(["ueLrs"]);
  });

  test("leaving the app does not wait for the three seconds", async () => {
    const app = await startApp();
    app.converter().type("ueLrs");
    app.device.presence.set(false);
    await pass();
    expect(await inputsAfterRestart(app.storage)).toEqual(["ueLrs"]);
  });

  test("blank output is not saved", async () => {
    const app = await startApp();
    await app.typeAndPause(" \n ");
    app.history().saveCurrent();
    await pass();
    expect(app.storage.values.size).toBe(0);
  });

  test("only the newest entry is not repeated, also after a restart", async () => {
    const app = await startApp();
    for (const text of ["d", "d", "x", "d"]) await app.copy(text);
    await (await startApp(app.storage)).copy("d");
    expect(await inputsAfterRestart(app.storage)).toEqual(["d", "x", "d"]);
  });

  test("nothing is saved while auto-save is off", async () => {
    const app = await startApp();
    await app.change({ autoSave: false });
    await app.typeAndPause("d");
    await app.copy("x");
    await (await startApp(app.storage)).copy("p");
    expect(await inputsAfterRestart(app.storage)).toEqual([]);
  });

  test("a save is the newest even when the clock has been set back", async () => {
    const storage = memoryStore({ ...storedEntries(50), settings: '{"historyLimit":50}' });
    jest.setSystemTime(0);
    await (await startApp(storage)).copy("d");
    expect((await inputsAfterRestart(storage)).slice(0, 2)).toEqual(["d", "i= 50"]);
  });
});

describe("a text that grows", () => {
  test("replaces its idle save, wherever it grows", async () => {
    const app = await startApp();
    for (const text of ["lsok", "lsok esa", "lsok Hkh esa"]) await app.typeAndPause(text);
    await app.copy("lsok Hkh esa]");
    expect(await inputsAfterRestart(app.storage)).toEqual(["lsok Hkh esa]"]);
  });

  test("leaves an idle save that holds other text, or is in another variant", async () => {
    const app = await startApp();
    await app.typeAndPause("lsok esa");
    await app.typeAndPause("lsok");
    app.converter().setVariant("020");
    await pass(3_000);
    expect(app.inputs()).toEqual(["lsok", "lsok", "lsok esa"]);
  });

  test.each([0, 3_000])("leaves what was copied %i ms after typing", async (ms) => {
    const app = await startApp();
    app.converter().type("lsok");
    await pass(ms);
    await app.copy("lsok");
    await app.typeAndPause("lsok esa");
    expect(app.inputs()).toEqual(["lsok esa", "lsok"]);
  });
});

describe("the limit", () => {
  test("one more conversion deletes the oldest", async () => {
    const storage = memoryStore({ ...storedEntries(50), settings: '{"historyLimit":50}' });
    await (await startApp(storage)).copy("ueLrs");
    expect(storage.values.size).toBe(51);
    const inputs = await inputsAfterRestart(storage);
    expect([inputs.length, inputs[0], inputs[49]]).toEqual([50, "ueLrs", "i= 2"]);
  });

  test("lowering it deletes the surplus, and can be asked about first", async () => {
    const app = await startApp(memoryStore(storedEntries(51)));
    expect(await app.history().exceeds(200)).toBe(false);
    expect(await app.history().exceeds(50)).toBe(true);
    await app.change({ historyLimit: 50 });
    expect(app.storage.values.size).toBe(51);
    expect(app.inputs().at(-1)).toBe("i= 2");
  });
});

describe("loading a row", () => {
  test("restores the kept English, can be undone, and saves nothing", async () => {
    const app = await startApp();
    app.converter().type("ueLrs dke");
    app.converter().choose({ start: 6, end: 9, keep: true });
    await app.copy("ueLrs dke");
    const next = await startApp(app.storage);
    await next.copy("fdrkc");

    next.history().recall(next.history().entries[1]);
    await pass(10_000);
    expect(next.converter().result.output).toBe("नमस्ते dke");
    expect(next.converter().draft.choices).toEqual([{ start: 6, end: 9, keep: true }]);

    next.converter().undo();
    await pass(10_000);
    expect(next.converter().draft.input).toBe("fdrkc");
    expect(next.inputs()).toEqual(["fdrkc", "ueLrs dke"]);
  });
});

describe("deleting", () => {
  test("a waiting idle save does not bring a deleted row back", async () => {
    const app = await startApp();
    await app.typeAndPause("lsok");
    app.converter().type("lsok esa");
    app.history().remove(app.history().entries[0]);
    await pass(10_000);
    expect(await inputsAfterRestart(app.storage)).toEqual([]);
  });

  test("another text that waits is still saved", async () => {
    const app = await startApp();
    await app.copy("lsok");
    app.converter().type("fdrkc");
    app.history().remove(app.history().entries[0]);
    await pass(3_000);
    expect(await inputsAfterRestart(app.storage)).toEqual(["fdrkc"]);
  });

  test("Clear all beats a waiting save and a read in flight, but not a later save", async () => {
    const app = await startApp(memoryStore(storedEntries(40)));
    await app.copy("d");
    const release = app.storage.hold("getItem");
    void app.history().load();
    await pass();
    app.converter().type("x");
    app.history().clear();

    release();
    await pass(10_000);
    expect(app.inputs()).toEqual([]);
    expect(app.storage.values.size).toBe(0);

    await app.copy("p");
    expect(await inputsAfterRestart(app.storage)).toEqual(["p"]);
  });
});
