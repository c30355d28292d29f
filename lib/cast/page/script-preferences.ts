/** Applies the reader's theme, else the PC's. Only the theme and the text size are ever stored. */
export const THEME = String.raw`
function recall(name) {
  try {
    return localStorage.getItem(name);
  } catch (error) {
    return null;
  }
}

var systemDark = window.matchMedia && matchMedia("(prefers-color-scheme: dark)").matches;
var theme = (recall("theme") || (systemDark ? "dark" : "light")) === "dark" ? "dark" : "light";
document.documentElement.className = theme;
`;

/** The buttons for the theme and the text size. */
export const PREFERENCES = String.raw`
var SIZES = [14, 16, 18, 20, 24, 28, 34, 42, 52];
var size = SIZES.indexOf(Number(recall("size")));
if (size < 0) size = SIZES.indexOf(20);

function remember(name, value) {
  try {
    localStorage.setItem(name, value);
  } catch (error) {
    /* Without storage, the choice lasts as long as the page. */
  }
}

function showPreferences() {
  document.documentElement.className = theme;
  setText("theme", say(theme === "dark" ? "cast.page.light" : "cast.page.dark"));
  byId("output").style.fontSize = byId("input").style.fontSize = SIZES[size] + "px";
  byId("smaller").disabled = size === 0;
  byId("larger").disabled = size === SIZES.length - 1;
}

function resize(step) {
  size += step;
  remember("size", SIZES[size]);
  showPreferences();
}

byId("smaller").onclick = resize.bind(null, -1);
byId("larger").onclick = resize.bind(null, 1);
byId("theme").onclick = function () {
  theme = theme === "dark" ? "light" : "dark";
  remember("theme", theme);
  showPreferences();
};
showPreferences();
`;
