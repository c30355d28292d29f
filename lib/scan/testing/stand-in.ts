/** Picks one picture, and reads `text` in it. */
export function scanStandIn(text = "नमस्ते") {
  return {
    pick: async () => ({ uri: "picked" }),
    recoverPick: async () => null,
    open: async (uri) => ({ uri, previewUri: "preview", width: 400, height: 300 }),
    cut: async () => "piece",
    recognize: async () => ({ text }),
    deleteCopies() {},
  };
}
