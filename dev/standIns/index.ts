import { TextInput } from "react-native";

import type { Services } from "@/services";

import { createBrowserAudio } from "./audio";
import { browserFiles } from "./files";
import { browserOrientation } from "./orientation";
import { browserSecureStorage } from "./secureStorage";

/** Stand-ins for what a browser lacks. */
export function createBrowserStandIns(): Partial<Services> {
  // react-native-web has only the older name of this function, which the bottom sheet calls on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  return {
    audio: createBrowserAudio(),
    files: browserFiles,
    orientation: browserOrientation,
    secureStorage: browserSecureStorage,
  };
}
