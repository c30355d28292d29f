<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background-color: var(--first-page);
      }
      #root {
        display: flex;
      }
    </style>
    <!-- Until the app draws, the page has the chosen theme's colour from lib/appearance/palette.ts. -->
    <script>
      {
        let mode;
        try {
          mode = JSON.parse(localStorage.getItem("settings")).themeMode;
        } catch {}
        const systemDark = matchMedia("(prefers-color-scheme: dark)").matches;
        const dark = mode === "dark" || (mode !== "light" && systemDark);
        document.documentElement.style.setProperty("--first-page", dark ? "#082628" : "#f8f6f2");
      }
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
