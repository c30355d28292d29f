/** Draws the state that the phone last sent. */
export const SHOWING = String.raw`
/* The phone's state, or null before the first reply and after the end. */
var state = null;
var fontsFound = {};

function fontName(variant) {
  return "Kruti Dev " + variant;
}

/* A font is installed if naming it changes the width of some text. */
function hasFont(name) {
  if (name in fontsFound) return fontsFound[name];
  var pen = document.createElement("canvas").getContext("2d");
  function width(family) {
    pen.font = "72px " + family;
    return pen.measureText("ueLrs fdrkc WMil").width;
  }
  fontsFound[name] = ["monospace", "serif"].some(function (fallback) {
    return width('"' + name + '", ' + fallback) !== width(fallback);
  });
  return fontsFound[name];
}

/* KrutiDev shows in its own font where the PC has it, and as plain keys where it does not. */
function setFace(box, isKruti, variant) {
  var font = fontName(variant);
  box.className = isKruti ? "keys" : "";
  box.style.fontFamily = isKruti && hasFont(font) ? '"' + font + '", monospace' : "";
}

function noteOnOutput() {
  var font = fontName(state.variant);
  if (state.typing && state.input === undefined) return say("cast.page.typingNeedsCode");
  if (state.direction !== "u2k") return "";
  if (!hasFont(font)) return say("cast.page.fontMissing", { font: font });
  return say(state.latin.length ? "cast.page.fontAndLatin" : "cast.page.font", { font: font });
}

function showOutput() {
  var box = byId("output");
  var text = state ? state.output : "";
  /* As the box's content and not its value, the text stays out of the browser's saved session. */
  rewrite(box, "textContent", text);
  box.placeholder = state && !text ? say("cast.page.empty") : "";
  byId("copy").disabled = text === "";
  setText("count", text ? say("cast.page.length", { count: grouped(text.length) }) : "");
  setText("note", state ? noteOnOutput() : "");
  reveal("direction", state);
  reveal("variant", state);
  if (!state) return;
  setFace(box, state.direction === "u2k", state.variant);
  setText("output-name", say(ENCODINGS[state.direction].output));
  setText("direction", say("direction." + state.direction));
  setText("variant", say("cast.page.variant", { variant: state.variant }));
}

function showStatus(status, trouble) {
  byId("status").className = "status " + status;
  setText("status", say("cast.page." + status));
  setText("trouble-text", trouble ? say(trouble) : "");
  reveal("trouble", trouble);
  reveal("rejoin", status === "ended");
}
`;
