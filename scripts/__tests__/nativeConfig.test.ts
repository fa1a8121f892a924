// Generates the native projects in a temporary directory, which needs no platform SDK.

import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PREBUILD_TIMEOUT_MS = 300_000;
const PROJECT_PATHS = ["app.config.js", "package.json", "config", "assets/images"];
const ANDROID_SOURCE = "android/app/src/main";

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]!);
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "fifthwise-prebuild-"));
  for (const projectPath of PROJECT_PATHS) {
    cpSync(projectPath, path.join(projectDirectory, projectPath), { recursive: true });
  }
  symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
    timeout: PREBUILD_TIMEOUT_MS,
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe("the Android project", () => {
  const readManifest = () => readProjectFile(`${ANDROID_SOURCE}/AndroidManifest.xml`);

  it("requests only the network, audio settings and vibration", () => {
    const permissions = listMatches(readManifest(), /"android\.permission\.(\w+)"\/>/g);
    expect(permissions).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS", "VIBRATE"]);
  });

  it("removes the storage and overlay permissions that libraries add", () => {
    const permissions = listMatches(readManifest(), /permission\.(\w+)"[^>]*tools:node="remove"/g);
    expect(permissions).toEqual([
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("declares no foreground service", () => {
    expect(readManifest()).not.toContain("<service");
  });

  it.each([
    ["fullBackupContent", ["database"]],
    ["dataExtractionRules", ["database", "database"]],
  ])("backs up only the song database under %s", (attribute, expectedDomains) => {
    const [resource] = listMatches(readManifest(), new RegExp(`${attribute}="@(.+?)"`, "g"));
    const rules = readProjectFile(`${ANDROID_SOURCE}/res/${resource}.xml`);
    expect(listMatches(rules, /<include domain="(\w+)"/g)).toEqual(expectedDomains);
  });

  it("raises AsyncStorage's size limit", () => {
    expect(readProjectFile("android/gradle.properties")).toContain(
      "AsyncStorage_db_size_in_MB=512",
    );
  });

  it("keeps a left-to-right layout under a right-to-left system language", () => {
    const strings = readProjectFile(`${ANDROID_SOURCE}/res/values/strings.xml`);
    expect(strings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  });
});

describe("the iOS project", () => {
  const readInfoPlist = () => readProjectFile("ios/Fifthwise/Info.plist");

  it("has no permission prompt but the development client's", () => {
    const keys = listMatches(readInfoPlist(), /<key>(\w+UsageDescription)</g);
    expect(keys).toEqual(["NSLocalNetworkUsageDescription"]);
  });

  it("declares no background mode", () => {
    expect(readInfoPlist()).not.toContain("UIBackgroundModes");
  });

  it("includes the songs in backups", () => {
    expect(readInfoPlist()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });
});
