import { readdirSync } from "node:fs";
import path from "node:path";

import type { Scene } from "./scene";

const SCENES_DIRECTORY = path.join(__dirname, "..", "scenes");

/** The `scenes` export of every file in e2e/scenes. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY).flatMap(
    (fileName): Scene[] => require(path.join(SCENES_DIRECTORY, fileName)).scenes,
  );
}
