import { execFileSync } from "node:child_process";

/** Runs Expo's command line with its network use and telemetry off. */
export function expo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: ["ignore", process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
