import type { SyncClient } from "@/lib/sync";

import type { AppStateService } from "./appState";
import type { AudioService } from "./audio";
import type { Billing } from "./billing";
import type { ClipboardService } from "./clipboard";
import type { Clock } from "./clock";
import type { FilesService } from "./files";
import type { OrientationService } from "./orientation";
import type { KeyValueStorage, SecureStorage } from "./storage";
import type { VolumeService } from "./volume";

/** Everything that the app needs from the device. An entry point hands these to `<App>`. */
export type Services = {
  appState: AppStateService;
  audio: AudioService;
  billing: Billing;
  clipboard: ClipboardService;
  clock: Clock;
  createId: () => string;
  files: FilesService;
  orientation: OrientationService;
  secureStorage: SecureStorage;
  /** The sync server's address. Null when the build has none. */
  serverUrl: string | null;
  storage: KeyValueStorage;
  syncClient: SyncClient | null;
  volume: VolumeService;
};
