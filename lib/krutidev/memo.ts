/** Remembers `compute` for good. For keys from a small, fixed set. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

const MOST_WORDS = 8192;
const LONGEST_WORD = 64;

/** Remembers `compute` for recent words, in bounded memory. */
export function memoizeWords<Value>(compute: (word: string) => Value): (word: string) => Value {
  const known = new Map<string, Value>();
  let count = 0;
  return (word) => {
    let value = known.get(word);
    if (value !== undefined) return value;
    value = compute(word);
    if (word.length > LONGEST_WORD) return value;
    if (++count % MOST_WORDS === 0) known.clear();
    known.set(word, value);
    return value;
  };
}
