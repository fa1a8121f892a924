import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Services } from "..";
import { phoneAppState } from "./appState";
import { createPhoneAudio } from "./audio";
import { phoneClipboard } from "./clipboard";
import { phoneFiles } from "./files";
import { phoneOrientation } from "./orientation";
import { phoneSecureStorage } from "./secureStorage";

/** The services that the release and dev entry points share. */
export function createPhoneServices(): Omit<
  Services,
  "billing" | "serverUrl" | "syncClient" | "volume"
> {
  return {
    appState: phoneAppState,
    audio: createPhoneAudio(),
    clipboard: phoneClipboard,
    clock: { now: () => Date.now() },
    createId: randomUUID,
    files: phoneFiles,
    orientation: phoneOrientation,
    secureStorage: phoneSecureStorage,
    storage: AsyncStorage,
  };
}
