/** Whether the app is on the screen. A system dialog over the app does not count as leaving. */
export interface Presence {
  /** Returns a function that stops listening. */
  onChange(listener: (onScreen: boolean) => void): () => void;
}
