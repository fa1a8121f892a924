import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import packageJson from "../../package.json";

const ICON_PACKAGE = "lucide-react-native";

type LibraryLicence = { packageNames: string[]; text: string };
type Licences = { font: string; samples: string; icons: string; libraries: LibraryLicence[] };

/** Joins hard-wrapped lines, so that the text wraps to the screen, and drops Markdown marks. */
function readLicenceText(path: string): string {
  return readFileSync(path, "utf8")
    .replaceAll(/^(#+ |-{3,}\s*$)/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replaceAll(/\s+/g, " "))
    .filter(Boolean)
    .join("\n\n");
}

function readPackageLicence(packageName: string): string {
  const directory = join("node_modules", packageName);
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (fileName === undefined) throw new Error(`Package "${packageName}" has no licence file`);
  return readLicenceText(join(directory, fileName));
}

/** The licences of the assets and the direct dependencies. Packages with equal text share an entry. */
export function collectLicences(): Licences {
  const packageNamesByText = new Map<string, string[]>();
  for (const packageName of Object.keys(packageJson.dependencies)) {
    if (packageName === ICON_PACKAGE) continue;
    const text = readPackageLicence(packageName);
    packageNamesByText.set(text, [...(packageNamesByText.get(text) ?? []), packageName]);
  }
  return {
    font: readLicenceText("assets/fonts/OFL.txt"),
    samples: readLicenceText("assets/samples/LICENSE.txt"),
    icons: readPackageLicence(ICON_PACKAGE),
    libraries: [...packageNamesByText].map(([text, packageNames]) => ({ packageNames, text })),
  };
}
