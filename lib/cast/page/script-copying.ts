/** Copies by the old command: a page on plain HTTP has no `navigator.clipboard`. */
export const COPYING = String.raw`
var LATIN_FONT = "Times New Roman";
var copyTimer;

function escaped(text) {
  return text.replace(/[&<>]/g, function (mark) {
    return "&#" + mark.charCodeAt(0) + ";";
  });
}

/* A part of the output as paragraphs for a word processor, each stretch in the font that it needs. */
function richText(from, to) {
  var PARAGRAPH = '<p style="margin:0;white-space:pre-wrap">';
  var TAB = '<span style="mso-tab-count:1;white-space:pre">\t</span>';
  var edges = [0].concat(state.latin, state.output.length);
  var lines = [""];
  function add(text, font) {
    text.split("\n").forEach(function (part, index) {
      if (index > 0) lines.push("");
      if (part === "") return;
      var content = escaped(part).replace(/\t/g, TAB);
      lines[lines.length - 1] += "<span style=\"font-family:'" + font + "'\">" + content + "</span>";
    });
  }
  for (var at = 0; at + 1 < edges.length; at++) {
    var text = state.output.slice(Math.max(edges[at], from), Math.min(edges[at + 1], to));
    add(text, at % 2 ? LATIN_FONT : fontName(state.variant));
  }
  return '<meta charset="utf-8">' + lines.map(function (line) {
    return PARAGRAPH + (line || "<br>") + "</p>";
  }).join("");
}

/* Serves Ctrl+C as well as the button. */
byId("output").addEventListener("copy", function (event) {
  var from = this.selectionStart;
  var to = this.selectionEnd;
  if (!state || state.direction !== "u2k" || from === to || !event.clipboardData) return;
  event.clipboardData.setData("text/plain", state.output.slice(from, to));
  event.clipboardData.setData("text/html", richText(from, to));
  event.preventDefault();
});

function copySelection() {
  try {
    return document.execCommand("copy");
  } catch (error) {
    return false;
  }
}

byId("copy").onclick = function () {
  var box = byId("output");
  var from = box.selectionStart;
  var to = box.selectionEnd;
  var top = box.scrollTop;
  box.focus();
  box.setSelectionRange(0, box.value.length);
  var copied = copySelection();
  /* If the browser refused, the text stays selected for Ctrl+C. */
  if (copied) {
    box.setSelectionRange(from, to);
    this.focus();
  }
  box.scrollTop = top;
  setText("copy", say(copied ? "clipboard.copied" : "cast.page.copyByKeys"));
  clearTimeout(copyTimer);
  copyTimer = setTimeout(setText.bind(null, "copy", say("action.copy")), copied ? 1500 : 5000);
};
`;
