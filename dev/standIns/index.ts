import { TextInput } from "react-native";

import type { Services } from "@/services";

import { createBrowserAudio } from "./audio";
import { browserFiles } from "./files";
import { browserOrientation } from "./orientation";
import { browserSecureStorage } from "./secureStorage";

/** A browser scrolls a clipped view to reveal the focused element, which shifts an opening sheet. */
function resetClippedViewScroll({ target }: Event): void {
  // Any assignment would also cancel a horizontal list's animated scroll.
  if (!(target instanceof HTMLDivElement) || target.scrollTop === 0) return;
  if (getComputedStyle(target).overflowY === "hidden") target.scrollTop = 0;
}

/** Stand-ins for what a browser lacks. */
export function createBrowserStandIns(): Partial<Services> {
  // react-native-web has only the older name of this function, which the bottom sheet calls on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.addEventListener("scroll", resetClippedViewScroll, { capture: true });
  return {
    audio: createBrowserAudio(),
    files: browserFiles,
    orientation: browserOrientation,
    secureStorage: browserSecureStorage,
  };
}
