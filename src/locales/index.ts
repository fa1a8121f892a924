import { createInstance } from "i18next";

import circle from "./en/circle.json";
import common from "./en/common.json";
import connections from "./en/connections.json";
import editor from "./en/editor.json";
import songExport from "./en/export.json";
import chartImport from "./en/import.json";
import instruments from "./en/instruments.json";
import music from "./en/music.json";
import onboarding from "./en/onboarding.json";
import paywall from "./en/paywall.json";
import playback from "./en/playback.json";
import scales from "./en/scales.json";
import settings from "./en/settings.json";
import songs from "./en/songs.json";
import sync from "./en/sync.json";
import templates from "./en/templates.json";
import theory from "./en/theory.json";

const en = {
  circle,
  common,
  connections,
  editor,
  export: songExport,
  import: chartImport,
  instruments,
  music,
  onboarding,
  paywall,
  playback,
  scales,
  settings,
  songs,
  sync,
  templates,
  theory,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance({
  lng: "en",
  resources: { en },
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text; the lead sheet escapes its own HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
