import type { Hsl } from "@/lib/appearance/accent";
import { paletteFor, type Scheme } from "@/lib/appearance/palette";

const SANS = `"Noto Sans Devanagari", "Nirmala UI", "Kohinoor Devanagari", "Segoe UI", Mangal, Arial, sans-serif`;
const MONO = `Consolas, Menlo, "DejaVu Sans Mono", "Courier New", monospace`;

/** No variables, grid or gap: an office PC may have none of them. */
const LAYOUT = `
* { box-sizing: border-box; }
[hidden] { display: none !important; }
html, body { height: 100%; margin: 0; }
body { font: 16px/1.5 ${SANS}; }
h1 { margin: 0 12px 0 10px; font-size: 20px; font-weight: 600; }
p { margin: 0; }
main { display: block; }

button, select, input, .button { min-height: 44px; min-width: 44px; border: 1px solid; border-radius: 8px; font: inherit; }
button, select, .button { margin-left: 8px; padding: 0 12px; font-size: 14px; font-weight: 600; cursor: pointer; }
.button { line-height: 42px; text-decoration: none; }
button:active, .button:active { opacity: 0.7; }
button[disabled] { opacity: 0.4; cursor: default; }
button.filled { min-width: 120px; font-size: 16px; }

.frame { display: flex; flex-direction: column; height: 100%; min-height: 420px; max-width: 1500px; margin: 0 auto; padding: 0 16px 16px; }
.bar, .head, .foot, .notice, .tools, .chips { display: flex; flex: none; align-items: center; }
.bar, .head, .notice { flex-wrap: wrap; }
.bar { padding: 12px 0; }
.spring { flex: 1 1 0%; }
.mark { width: 36px; height: 36px; border-radius: 8px; font-size: 22px; font-weight: 600; line-height: 40px; text-align: center; }
.status, .chip { padding: 2px 10px; border: 1px solid; border-radius: 24px; font-size: 13px; white-space: nowrap; }
.status { font-weight: 600; }
.status:before { content: ""; display: inline-block; width: 8px; height: 8px; margin-right: 6px; border: 1px solid; border-radius: 4px; box-sizing: border-box; }
.status.live:before { border-width: 4px; }
.chip { margin: 2px 8px 2px 0; }
.notice { margin-bottom: 12px; padding: 8px 8px 8px 16px; border: 1px solid; border-radius: 12px; font-size: 14px; }
.notice .spring { min-width: 200px; padding: 4px 0; }

.panes { display: flex; flex: 1 1 auto; }
.pane { display: flex; flex: 1 1 0%; flex-direction: column; min-width: 0; border: 1px solid; border-radius: 12px; overflow: hidden; }
#typing { margin-right: 12px; }
.pane .notice { margin: 0; border-width: 0 0 1px; border-radius: 0; }
.head { padding: 8px 8px 8px 16px; border-bottom: 1px solid; }
.name { margin-right: 12px; font-size: 14px; font-weight: 600; }
.well { position: relative; flex: 1 1 auto; min-height: 120px; }
textarea { position: absolute; width: 100%; height: 100%; margin: 0; padding: 16px; border: 0; background: none; color: inherit; font-family: ${SANS}; line-height: 1.65; resize: none; overflow: auto; }
textarea.keys { font-family: ${MONO}; }
textarea::placeholder { font: 16px/2 ${SANS}; opacity: 1; }
.foot { min-height: 36px; padding: 6px 16px; border-top: 1px solid; font-size: 13px; }
.count { margin-left: 16px; white-space: nowrap; }

.gate { max-width: 420px; margin: 0 auto; padding: 16vh 16px 16px; }
.gate form { padding: 20px; border: 1px solid; border-radius: 16px; }
.gate label { font-size: 18px; font-weight: 600; }
.gate p { font-size: 14px; }
.gate input { width: 100%; margin: 12px 0 8px; padding: 8px; font: 28px ${MONO}; letter-spacing: 6px; text-align: center; }
.gate button { width: 100%; margin: 8px 0 0; }

@media (max-width: 820px) {
  .panes { flex-direction: column; }
  .pane { flex-basis: auto; }
  #typing { margin: 0 0 12px; }
}
@media (max-width: 520px) {
  .tools, .chips { width: 100%; margin-top: 8px; }
  .tools button { flex: 1 1 0%; }
  .tools button:first-child, #input-direction { margin-left: 0; }
  .chips { order: 1; }
  #input-name { width: 100%; }
  #typing .head .spring { display: none; }
  #input-direction { flex: 1 1 0%; }
}
`;

function colours(scheme: Scheme, accent: Hsl): string {
  const it = paletteFor(scheme, accent);
  const rules = {
    body: `background: ${it.page}; color: ${it.ink};`,
    "button, select, input, .button": `border-color: ${it.outline}; background: ${it.card}; color: ${it.ink};`,
    "button.filled, .mark": `border-color: ${it.accent}; background: ${it.accent}; color: ${it.onAccent};`,
    ".pane, .head, .foot, form, .status": `border-color: ${it.divider}; background: ${it.card};`,
    "#typing": `border-color: ${it.outline};`,
    ".result .well": `background: ${it.tint};`,
    ".chip, .notice": `border-color: ${it.divider}; background: ${it.inset};`,
    ".chip, .status, .foot, .name, #hint": `color: ${it.quiet};`,
    "textarea::placeholder": `color: ${it.quiet};`,
    ".result .name, .status.live": `color: ${it.accent};`,
    ".status.reconnecting, .error, #input-note": `color: ${it.danger};`,
    "input:focus, select:focus, textarea:focus": `outline: 2px solid ${it.accent}; outline-offset: -2px;`,
  };
  const scoped = Object.entries(rules).map(
    ([selectors, values]) => `${selectors.replace(/(^|, )/g, `$1.${scheme} `)} { ${values} }`,
  );
  return [`.${scheme} { color-scheme: ${scheme}; }`, ...scoped, ""].join("\n");
}

export function styleFor(accent: Hsl): string {
  return LAYOUT + colours("light", accent) + colours("dark", accent);
}
