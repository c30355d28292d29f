/** Keeps one poll open. While the phone answers no timer is involved, so a hidden tab keeps up. */
export const POLLING = String.raw`
var heardAt = Date.now();
var everLive = false;
var pollTimer = null;

function setState(next) {
  state = next;
  showOutput();
  reconcile();
}

/* Long texts come as edits to the state that the poll named. */
function receive(next) {
  if (next.inputEdit && state.input === undefined) {
    state.seq = -1;
    return;
  }
  if (next.outputEdit) next.output = edited(state.output, next.outputEdit);
  if (next.inputEdit) next.input = edited(state.input, next.inputEdit);
  next.latin = next.latin || [];
  setState(next);
}

function finish(why) {
  setState(null);
  showStatus("ended", why);
}

function lost() {
  if (state && Date.now() - heardAt > SILENCE_MS) setState(null);
  showStatus("reconnecting", state ? "cast.page.lost" : "cast.page.unreached");
  pollTimer = setTimeout(poll, HOLD_MS);
}

function poll() {
  var askedAt = Date.now();
  var path = "/state?since=" + (state ? state.seq : -1) + "&wait=" + HOLD_MS + "&view=page";
  clearTimeout(pollTimer);
  pollTimer = null;
  request("GET", path, null, function (status, next) {
    if (status === 410) return finish("cast.page.stopped");
    if (status === 401) return finish(everLive ? "cast.page.needsCode" : "cast.page.needsCookies");
    if (status !== 200 && status !== 204) return lost();
    heardAt = Date.now();
    everLive = true;
    showStatus("live", null);
    if (next) receive(next);
    else reconcile();
    /* A phone in the background cannot hold a poll, and must not be asked in a tight loop. */
    var early = HOLD_MS - (heardAt - askedAt);
    if (!next && early > HOLD_MS / 2) pollTimer = setTimeout(poll, early);
    else poll();
  });
}

document.addEventListener("visibilitychange", function () {
  if (pollTimer !== null && !document.hidden) poll();
});

/* Takes the code off the address bar, where passers-by could read it. */
if (location.search && history.replaceState) history.replaceState(null, "", "/");
poll();
`;
