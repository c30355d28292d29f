const MB = 1024 * 1024;

/** Android reads no row over 2 MB, though it writes one, and caps the whole database. */
export const ANDROID_LIMITS = { rowBytes: 2 * MB, totalBytes: 32 * MB };

/**
 * A key-value store in memory. `fails` says which calls reject, `hold` makes calls answer late,
 * and `calls` lists each call as `[method, key]`.
 */
export function memoryStore(initial = {}, { rowBytes = Infinity, totalBytes = Infinity } = {}) {
  const values = new Map(Object.entries(initial));
  const gates = new Map();

  const call = (method, work) => async (key, value) => {
    store.calls.push([method, key]);
    if (store.fails(method, key)) throw new Error(`${method} failed`);
    const result = work(key, value);
    await gates.get(method);
    return result;
  };

  function bytesWith(key, value) {
    const others = [...values].filter(([other]) => other !== key).map(([, text]) => text);
    return [value, ...others].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  }

  const store = {
    values,
    calls: [],
    fails: (_method, _key) => false,
    /** Returns the function that lets the held calls answer. */
    hold(method) {
      let release;
      gates.set(method, new Promise((resolve) => (release = resolve)));
      return release;
    },
    getItem: call("getItem", (key) => {
      const value = values.get(key) ?? null;
      if (Buffer.byteLength(value ?? "") > rowBytes) throw new Error("Row too big");
      return value;
    }),
    setItem: call("setItem", (key, value) => {
      const full = totalBytes < Infinity && bytesWith(key, value) > totalBytes;
      if (full) throw new Error("database or disk is full");
      values.set(key, value);
    }),
    removeItem: call("removeItem", (key) => void values.delete(key)),
    getAllKeys: call("getAllKeys", () => [...values.keys()]),
  };
  return store;
}
