// Until the app draws, the page has the chosen theme's colour from lib/appearance/palette.ts.
// This is a file of its own because the content security policy refuses inline scripts.
{
  let mode;
  try {
    mode = JSON.parse(localStorage.getItem("settings")).themeMode;
  } catch {}
  const systemDark = matchMedia("(prefers-color-scheme: dark)").matches;
  const dark = mode === "dark" || (mode !== "light" && systemDark);
  document.documentElement.style.setProperty("--first-page", dark ? "#082628" : "#f8f6f2");
}
