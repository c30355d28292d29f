/** Helpers for the other parts of the page's script. */
export const SHARED = String.raw`
var ENCODINGS = {
  k2u: { input: "encoding.krutidev", output: "encoding.unicode" },
  u2k: { input: "encoding.unicode", output: "encoding.krutidev" }
};

function byId(id) {
  return document.getElementById(id);
}

function say(key, values) {
  return PHRASES[key].replace(/\{(\w+)\}/g, function (mark, name) {
    return values[name];
  });
}

/* Writes only a change, so that a screen reader does not repeat itself. */
function setText(id, text) {
  if (byId(id).textContent !== text) byId(id).textContent = text;
}

function reveal(id, shown) {
  if (shown) byId(id).removeAttribute("hidden");
  else byId(id).setAttribute("hidden", "");
}

function grouped(count) {
  return String(count).replace(/\d(?=(\d\d)*\d{3}$)/g, "$&,");
}

/* Calls back with the status, which is 0 when the phone was not reached, and any JSON. */
function request(method, path, body, done) {
  var call = new XMLHttpRequest();
  call.open(method, path);
  call.timeout = TRANSFER_MS;
  call.onerror = call.ontimeout = call.onabort = function () {
    done(0, null);
  };
  call.onload = function () {
    var json = null;
    try {
      if (call.status === 200) json = JSON.parse(call.responseText);
    } catch (error) {
      return done(0, null);
    }
    done(call.status, json);
  };
  if (body) call.setRequestHeader("Content-Type", "application/json");
  call.send(body ? JSON.stringify(body) : null);
}

function isLowSurrogate(text, at) {
  return (text.charCodeAt(at) & 0xfc00) === 0xdc00;
}

function difference(before, after) {
  var shorter = Math.min(before.length, after.length);
  var start = 0;
  var tail = 0;
  while (start < shorter && before.charCodeAt(start) === after.charCodeAt(start)) start++;
  if (start > 0 && isLowSurrogate(after, start)) start--;
  while (
    tail < shorter - start &&
    before.charCodeAt(before.length - 1 - tail) === after.charCodeAt(after.length - 1 - tail)
  ) tail++;
  if (tail > 0 && isLowSurrogate(after, after.length - tail)) tail--;
  return { start: start, end: before.length - tail, inserted: after.slice(start, after.length - tail) };
}

function edited(text, edit) {
  return text.slice(0, edit.start) + edit.inserted + text.slice(edit.end);
}

/* Changes a box's text. The selection stays on the same words, and the view where it was. */
function rewrite(box, property, text) {
  if (box.value === text) return;
  var edit = difference(box.value, text);
  var growth = text.length - box.value.length;
  var from = box.selectionStart;
  var to = box.selectionEnd;
  var direction = box.selectionDirection;
  var top = box.scrollTop;
  function moved(at, sticksToNext) {
    if (at < edit.start || (at === edit.start && !(sticksToNext && at === edit.end))) return at;
    return at >= edit.end ? at + growth : Math.min(at, edit.end + growth);
  }
  box[property] = text;
  /* In Safari and Internet Explorer, placing a caret takes the focus. */
  if (from !== to || document.activeElement === box) {
    box.setSelectionRange(moved(from, from !== to), moved(to, false), direction);
  }
  box.scrollTop = top;
}
`;
