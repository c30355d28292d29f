/**
 * Type from the PC. Each change is sent against the draft that both sides last agreed on, and the
 * phone refuses it if its own has moved on. If both have changed, the reader chooses.
 */
export const TYPING = String.raw`
/* Drafts: the last that both sides had, with its seq, and the last sent, if no answer came. */
var agreed = null;
var unconfirmed = null;
var sending = false;
var replacesAll = false;
var inputBefore = "";

function ownDraft() {
  return {
    input: byId("input").value,
    direction: byId("input-direction").value,
    variant: byId("input-variant").value
  };
}

function phoneDraft() {
  return { seq: state.draftSeq, input: state.input, direction: state.direction, variant: state.variant };
}

function same(one, other) {
  return one.input === other.input && one.direction === other.direction && one.variant === other.variant;
}

function isNews(theirs) {
  return theirs.seq > agreed.seq || (theirs.seq === agreed.seq && !same(theirs, agreed));
}

function showDraft() {
  var own = ownDraft();
  inputBefore = own.input;
  setFace(byId("input"), own.direction === "k2u", own.variant);
  setText("input-name", say(ENCODINGS[own.direction].input));
  setText("input-count", grouped(own.input.length) + " / " + grouped(INPUT_LIMIT));
  byId("input").placeholder = own.input ? "" : say("cast.page.typeHere");
}

function adopt(draft) {
  agreed = draft;
  replacesAll = false;
  rewrite(byId("input"), "value", draft.input);
  byId("input-direction").value = draft.direction;
  byId("input-variant").value = draft.variant;
  showDraft();
}

function send(own) {
  var whole = replacesAll;
  var edit = whole
    ? { start: 0, end: agreed.input.length, inserted: own.input }
    : difference(agreed.input, own.input);
  var change = {
    base: agreed.seq,
    start: edit.start,
    end: edit.end,
    input: edit.inserted,
    direction: own.direction,
    variant: own.variant
  };
  sending = true;
  request("POST", "/state", change, function (status, reply) {
    sending = false;
    if (status === 413) return setText("input-note", say("cast.page.tooLong", { limit: grouped(INPUT_LIMIT) }));
    /* After any other failure, the next poll says where things stand. */
    if (status === 0) unconfirmed = own;
    if (status !== 200 || !agreed) return;
    own.seq = reply.seq;
    agreed = own;
    if (whole) replacesAll = false;
    reconcile();
  });
}

function reconcile() {
  var allowed = state !== null && state.input !== undefined;
  reveal("typing", allowed);
  if (!allowed) {
    agreed = unconfirmed = null;
    byId("input").value = inputBefore = "";
    return setText("input-note", "");
  }
  if (sending) return;
  var theirs = phoneDraft();
  if (!agreed) adopt(theirs);
  var own = ownDraft();
  if (isNews(theirs)) {
    /* The phone has nothing new if it has our own words, or is back where we agreed. */
    if (same(theirs, own) || same(theirs, agreed) || (unconfirmed && same(theirs, unconfirmed))) agreed = theirs;
    else if (same(own, agreed)) adopt(theirs);
    unconfirmed = null;
  }
  var inConflict = isNews(theirs);
  reveal("conflict", inConflict);
  if (!inConflict && !same(ownDraft(), agreed)) send(ownDraft());
}

/* Shortens what was just added, at the end of a word if it can, and never what was there. */
function keepWithinLimit() {
  var box = byId("input");
  var excess = box.value.length - Math.max(INPUT_LIMIT, inputBefore.length);
  setText("input-note", excess > 0 ? say("cast.page.truncated", { limit: grouped(INPUT_LIMIT) }) : "");
  if (excess <= 0) return;
  /* The caret stands at the end of what was added. */
  var edit = difference(inputBefore, box.value);
  var end = Math.max(box.selectionEnd, edit.start + edit.inserted.length);
  var cut = end - excess;
  var wordStart = cut;
  while (wordStart > edit.start && cut - wordStart < 100 && /\S/.test(box.value.charAt(wordStart))) wordStart--;
  if (wordStart > edit.start && cut - wordStart < 100) cut = wordStart;
  else if (isLowSurrogate(box.value, cut)) cut--;
  box.value = box.value.slice(0, cut) + box.value.slice(end);
  box.setSelectionRange(cut, cut);
}

function draftChanged() {
  showDraft();
  reconcile();
}

byId("input").addEventListener("input", function () {
  if (this.value === inputBefore) return;
  keepWithinLimit();
  draftChanged();
});
/* A paste over everything is sent as such, so that the phone offers Undo for it. */
byId("input").addEventListener("paste", function () {
  if (this.selectionStart === 0 && this.selectionEnd === this.value.length) replacesAll = true;
});
byId("input-direction").onchange = byId("input-variant").onchange = draftChanged;
byId("take-theirs").onclick = function () {
  adopt(phoneDraft());
  reconcile();
  byId("input").focus();
};
byId("keep-mine").onclick = function () {
  agreed = phoneDraft();
  replacesAll = true;
  reconcile();
  byId("input").focus();
};
`;
