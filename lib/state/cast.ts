import { createStore } from "zustand/vanilla";

import { castUrl, isOneAddress } from "@/lib/cast/address";
import type { CastDevice } from "@/lib/cast/device";
import { LIMITS } from "@/lib/cast/limits";
import { causeOf, PortsInUse } from "@/lib/cast/ports";
import { PRIVATE, startCastServer, type CastServer, type Permissions } from "@/lib/cast/server";

import { castSource, onConverted } from "./cast-source";
import type { Core } from "./core";
import type { Notice } from "./notices";

export type CastFault = Pick<Notice, "key" | "values">;

export interface CastState extends Permissions {
  state: "stopped" | "starting" | "running" | "error";
  /** The Wi-Fi address: null without Wi-Fi, and undefined until it has been looked up. */
  ip: string | null | undefined;
  /** The port, the code and `seq` are null unless the cast is running. */
  port: number | null;
  code: string | null;
  seq: number | null;
  clients: number;
  lastError: CastFault | null;

  start(): void;
  stop(): void;
  permit(change: Partial<Permissions>): void;
  /** Keeps `ip` current until the returned function is called. */
  watchWifi(): () => void;
}

/** Android raises no event when only the address changes. */
const WIFI_POLL_MS = 1000;
const IDLE = { ...PRIVATE, port: null, code: null, seq: null, clients: 0, lastError: null };

export function isCasting({ state }: CastState): boolean {
  return state === "starting" || state === "running";
}

/** The link to show. It leaves the code out only when nothing needs it. */
export function urlOf({ ip, port, code, open, typing }: CastState): string | null {
  return ip && port !== null ? castUrl(ip, port, open && !typing ? null : code) : null;
}

function faultOf(error: unknown): CastFault {
  return error instanceof PortsInUse
    ? { key: "cast.fault.ports", values: { first: error.first, last: error.last } }
    : { key: "cast.fault.other", values: { cause: causeOf(error) } };
}

/** One press of Start, until its end. */
interface Run {
  host?: string;
  server?: CastServer;
  awaySince: number | null;
  awayTimer?: ReturnType<typeof setTimeout>;
  cleanUps: (() => void)[];
}

export function createCastStore(device: CastDevice, core: Core) {
  let run: Run | null = null;
  let steps = Promise.resolve();
  let wifiWatchers = 0;
  let wifiTimer: ReturnType<typeof setInterval> | undefined;

  /** Opening and closing take turns, so a new cast finds the last one's port free. */
  function inTurn(owner: Run, step: () => Promise<void> | undefined) {
    steps = steps.then(step).catch((error) => fail(owner, faultOf(error)));
  }

  function end(lastError: CastFault | null = null) {
    if (!run) return;
    const ended = run;
    run = null;
    clearTimeout(ended.awayTimer);
    ended.cleanUps.forEach((cleanUp) => cleanUp());
    const stopping = ended.server?.stop();
    inTurn(ended, () => stopping);
    store.setState({ ...IDLE, state: lastError ? "error" : "stopped", lastError });
  }

  function fail(owner: Run, fault: CastFault) {
    if (owner !== run) return;
    // A running cast can fail while the user is on another screen.
    if (owner.server) core.notices.getState().show("warning", fault.key, fault.values);
    end(fault);
  }

  async function checkWifi(): Promise<string | null> {
    const asker = run?.host ? run : null;
    const found = await device.wifiAddress().catch(() => null);
    const ip = isOneAddress(found) ? found : null;
    if (asker && ip !== asker.host) {
      fail(asker, { key: ip ? "cast.fault.moved" : "cast.fault.wifiLost" });
    }
    // An answer to a question from before the cast began may be out of date.
    if (!run?.host && ip !== store.getState().ip) store.setState({ ip });
    return ip;
  }

  function watchWifi() {
    if (wifiWatchers++ === 0) {
      wifiTimer = setInterval(checkWifi, WIFI_POLL_MS);
      void checkWifi();
    }
    return () => {
      if (--wifiWatchers === 0) clearInterval(wifiTimer);
    };
  }

  /** Timers freeze in the background, so the clock decides, whenever the app gets to run. */
  function endIfAwayTooLong() {
    if (run?.awaySince == null || Date.now() - run.awaySince <= LIMITS.backgroundMs) return;
    end();
    core.notices.getState().show("warning", "cast.timedOut");
  }

  function followPresence(owner: Run, onScreen: boolean) {
    endIfAwayTooLong();
    if (owner !== run || onScreen === (owner.awaySince === null)) return;
    owner.awaySince = onScreen ? null : Date.now();
    clearTimeout(owner.awayTimer);
    if (!onScreen) owner.awayTimer = setTimeout(endIfAwayTooLong, LIMITS.backgroundMs + 1000);
    // A browser drops its wake lock when the page is hidden.
    device.keepAwake(onScreen);
    inTurn(owner, async () => {
      if (onScreen) await checkWifi();
      if (owner === run) await owner.server?.setAway(!onScreen);
    });
  }

  async function begin(owner: Run) {
    const host = owner === run && (await checkWifi());
    if (owner !== run) return;
    if (!host) return end();
    owner.host = host;
    const firstPort = core.settings.getState().values.castPort;
    const server = await startCastServer(
      device,
      { host, firstPort },
      {
        ...castSource(core),
        beforeRequest: endIfAwayTooLong,
        onPublished: (seq) => owner === run && store.setState({ seq }),
        onViewers: (clients) => owner === run && store.setState({ clients }),
        onFailure: (cause) => fail(owner, faultOf(cause)),
      },
    );
    if (owner !== run) return server.stop();
    owner.server = server;
    owner.cleanUps.push(onConverted(core, server.publish));
    server.publish();
    store.setState({ state: "running", port: server.port, code: server.code });
    core.history.getState().saveCurrent();
  }

  const store = createStore<CastState>()((set, get) => ({
    ...IDLE,
    state: "stopped",
    ip: undefined,

    start() {
      if (run) return;
      const owner: Run = { awaySince: null, cleanUps: [() => device.keepAwake(false)] };
      run = owner;
      set({ ...IDLE, state: "starting" });
      device.keepAwake(true);
      owner.cleanUps.push(
        watchWifi(),
        core.presence.onChange((onScreen) => followPresence(owner, onScreen)),
      );
      inTurn(owner, () => begin(owner));
    },

    stop: () => end(),

    permit(change) {
      if (!run?.server) return;
      const { open, typing } = { ...get(), ...change };
      run.server.permit({ open, typing });
      set({ open, typing });
    },

    watchWifi,
  }));

  return store;
}
