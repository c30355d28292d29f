import type { Cut, Size } from "./crop";

export type PictureSource = "camera" | "gallery";

/** The app's own copy of a picture. Its size is the upright one, after any EXIF turn. */
export interface Picture extends Size {
  uri: string;
  /** A small upright copy, for the screen. */
  previewUri: string;
}

export interface ScanDevice {
  /** Asks for the permission that the source needs, then for a picture, and copies it. */
  pick(source: PictureSource): Promise<{ uri: string } | "cancelled" | "denied">;
  /** A picture that was taken while the system had shut the app down. */
  recoverPick(): Promise<{ uri: string } | null>;
  open(uri: string): Promise<Picture>;
  /** Resolves to the address of a new copy that holds the piece. */
  cut(uri: string, cut: Cut): Promise<string>;
  recognize(uri: string): Promise<{ text: string }>;
  /** Deletes every copy that the app has made, in this run or an earlier one, but for `keep`. */
  deleteCopies(keep: readonly string[]): void;
}
