import * as z from "zod/mini";

// A browser cannot listen on a port, so the preview's Node process lends it one. Each listener has
// a WebSocket of its own, which carries these messages as JSON, with bytes in base64.

/** Answers a GET with `LenderInfo`, and a WebSocket to `?host=…&port=…` with a listener. */
export const LENDER_PATH = "/cast-sockets";

export const lenderInfo = z.object({
  /** Null while the computer does not have the address that it was told to cast on. */
  address: z.nullable(z.string()),
  /** The computer had no network at all when the preview began, so its browser is always offline. */
  isolated: z.boolean(),
});
export type LenderInfo = z.infer<typeof lenderInfo>;

export const borrowerMessage = z.discriminatedUnion("type", [
  z.object({ type: z.literal("write"), link: z.int(), bytes: z.string() }),
  z.object({ type: z.literal("close"), link: z.int() }),
  z.object({ type: z.literal("unlisten") }),
]);
export type BorrowerMessage = z.infer<typeof borrowerMessage>;

export type LenderMessage =
  | { type: "listening" | "unlistened" }
  | { type: "failed"; cause: string }
  | { type: "accepted"; link: number; peer: string }
  | { type: "data"; link: number; bytes: string }
  | { type: "written" | "ended" | "closed"; link: number };
