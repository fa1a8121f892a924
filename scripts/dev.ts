// `npm run dev`: starts the app at once, and the sync server beside it. Arguments go to Expo.

import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { parseArgs } from "node:util";

import { runDevServer } from "./devServer";

const DEFAULT_METRO_PORT = "8081";

if (existsSync(".env")) process.loadEnvFile(".env");

const expoArguments = process.argv.slice(2);
const { values } = parseArgs({
  args: expoArguments,
  options: { port: { type: "string", short: "p" } },
  strict: false,
});
const previewPort = String(values.port ?? process.env.RCT_METRO_PORT ?? DEFAULT_METRO_PORT);

// Expo inherits the terminal, which its QR code and key commands need.
const expo = spawn(
  process.execPath,
  [require.resolve("expo/bin/cli"), "start", "dev", ...expoArguments],
  { stdio: "inherit" },
);

const shutdown = new AbortController();
expo.on("exit", (exitCode) => {
  process.exitCode = exitCode ?? 0;
  shutdown.abort();
});
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));

void runDevServer(previewPort, shutdown.signal);
