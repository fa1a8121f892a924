/** Exports the release bundles, and fails if one holds dev or test code or exceeds its size budget. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const MAX_IOS_BYTECODE_BYTES = 5_000_000;
const NON_RELEASE_SOURCE = /^\/?(dev|test|e2e|scripts)\/|^\/?src\/.*__tests__/;

function findBundle(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!fileName) throw new Error(`No Hermes bytecode in ${directory}`);
  return path.join(directory, fileName);
}

function listProblems(platform: string): string[] {
  const bundlePath = findBundle(platform);
  const byteCount = statSync(bundlePath).size;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`,
  );

  const problems = sources
    .filter((source) => NON_RELEASE_SOURCE.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
  // Guards the check above against a change in how Metro writes source paths.
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    problems.push(`The ${platform} source map does not list src/App.tsx relative to the root`);
  }
  if (platform === "ios" && byteCount > MAX_IOS_BYTECODE_BYTES) {
    problems.push(`The ios bundle has ${byteCount} bytes; the budget is ${MAX_IOS_BYTECODE_BYTES}`);
  }
  return problems;
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  "npx",
  ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);

const problems = PLATFORMS.flatMap(listProblems);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
