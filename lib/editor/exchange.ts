/** The ways that text enters and leaves the app by the user's own hand. Any call may reject. */
export interface TextExchange {
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  /** Resolves to false when the user closes the share sheet without sharing. */
  share(text: string): Promise<boolean>;
}
