export type JsonObject = Record<string, unknown>;

/** The object that stored `text` holds, or null when it is damaged. */
export function parseObject(text: string): JsonObject | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === "object" && !Array.isArray(value) ? (value as JsonObject) : null;
  } catch {
    return null;
  }
}
