import { randomHex, type Verdict } from "@/lib/cast/access";
import type { RandomBytes } from "@/lib/cast/device";
import { LIMITS } from "@/lib/cast/limits";
import { CLOSED_POLICY, type Reply, type Status } from "@/lib/cast/reply";
import type { Hsl } from "@/lib/appearance/accent";
import type { Language } from "@/lib/wording";

import { documentOf, gateBody, viewerBody } from "./markup";
import { gateScript, viewerScript } from "./script";
import { styleFor } from "./style";

export interface PageLook {
  language: Language;
  accent: Hsl;
}

export type Pages = ReturnType<typeof createPages>;

/** The two pages of a cast. Neither holds any of the user's text: that comes only as JSON. */
export function createPages(randomBytes: RandomBytes, look: () => PageLook) {
  let styled = { key: "", style: "" };

  function reply(status: Status, body: string, script: string): Reply {
    const { language, accent } = look();
    const key = JSON.stringify(accent);
    if (styled.key !== key) styled = { key, style: styleFor(accent) };
    const nonce = randomHex(randomBytes, 16);
    const policy = [
      CLOSED_POLICY,
      `script-src 'nonce-${nonce}'`,
      `style-src 'nonce-${nonce}'`,
      "connect-src 'self'",
      "form-action 'self'",
      "img-src data:",
    ];
    return {
      status,
      headers: {
        "Content-Type": "text/html; charset=utf-8",
        "Content-Security-Policy": policy.join("; "),
        ...(status === 429 && { "Retry-After": String(LIMITS.guessWindowMs / 1000) }),
      },
      body: documentOf({ language, nonce, style: styled.style, body, script }),
    };
  }

  return {
    viewer: () => reply(200, viewerBody(look().language), viewerScript(look().language)),
    gate: (verdict: Exclude<Verdict, "right"> | null) =>
      reply(verdict === "too-many" ? 429 : 200, gateBody(look().language, verdict), gateScript),
  };
}
