#!/usr/bin/env node
import { isIPv4 } from "node:net";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { name, version } from "@/package.json";

import { startPreview } from "./server";

const DEFAULT_PORT = "8080";
const LOOPBACK = "127.0.0.1";

const HELP = `Usage: ${name} [options]

Converts between KrutiDev and Unicode Hindi. Serves the app to this computer's
browser and prints its address. Stop it with Ctrl+C.

Options:
  --cast-address <IPv4>  Cast on this address of this computer, so that others
                         on its network can open the cast (default ${LOOPBACK})
  -h, --help             Show this help
  -v, --version          Show the version

Environment:
  PORT                   The app's port on ${LOOPBACK} (default ${DEFAULT_PORT}; 0 picks a free one)`;

function fail(message: string, exitCode: number): never {
  console.error(`${name}: ${message}`);
  process.exit(exitCode);
}

function failUsage(message: string): never {
  fail(`${message}\nRun with --help to see the options.`, 2);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        "cast-address": { type: "string", default: LOOPBACK },
        help: { type: "boolean", short: "h" },
        version: { type: "boolean", short: "v" },
      },
    }).values;
  } catch (error) {
    return failUsage((error as Error).message);
  }
}

function checkedPort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  return failUsage(`PORT must be a whole number from 0 to 65535, not "${text}".`);
}

function checkedCastAddress(address: string): string {
  if (address === LOOPBACK) return address;
  const own = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .map((entry) => entry.address)
    .filter(isIPv4);
  if (own.includes(address)) return address;
  const fault =
    address === "0.0.0.0"
      ? "0.0.0.0 would open the cast on every network"
      : `"${address}" is not an IPv4 address of this computer`;
  return failUsage(`--cast-address ${fault}. Choose one of: ${own.join(", ")}.`);
}

function whyNotServed({ code, message }: NodeJS.ErrnoException, port: number): string {
  if (code === "EADDRINUSE") return `Port ${port} is already in use. Set PORT to another one.`;
  if (code === "EACCES") return `Port ${port} is not open to this user. Set PORT to another one.`;
  return message;
}

async function main(): Promise<void> {
  const options = readOptions();
  if (options.help) return console.log(HELP);
  if (options.version) return console.log(version);

  const port = checkedPort(process.env.PORT?.trim() || DEFAULT_PORT);
  const castAddress = checkedCastAddress(options["cast-address"]);
  // The build puts this command beside the web folder.
  const { url } = await startPreview({ root: join(__dirname, "web"), port, castAddress }).catch(
    (error: NodeJS.ErrnoException) => fail(whyNotServed(error, port), 1),
  );
  console.log(`Hindi Font Converter is running at ${url}`);
}

void main();
