import type { Page } from "@playwright/test";
import type { InitialState } from "@test/initialState";
import { OPEN_E_MINOR, toTuningItems } from "@test/instruments/tunings";
import { toKey } from "@test/songs/createSong";

import { getDefaultTuningId, INSTRUMENTS } from "@/lib/instruments";

import { choose, openTab, press } from "../support/app";
import type { Scene } from "../support/scene";

function createState(settings: InitialState["settings"] = {}, tonic = "E"): InitialState {
  return { settings, selection: { key: toKey(tonic) }, storageItems: toTuningItems(OPEN_E_MINOR) };
}

async function searchScales(page: Page, query: string): Promise<void> {
  await openTab(page, "Scales");
  await page.getByRole("searchbox", { name: "Search scales and modes" }).fill(query);
}

async function openScale(page: Page, title = "Minor pentatonic"): Promise<void> {
  await searchScales(page, title);
  await press(page, new RegExp(`^${title},`));
  await page.getByRole("button", { name: "Play scale" }).waitFor();
}

async function openTuningSheet(page: Page): Promise<void> {
  await openScale(page);
  await press(page, /^Tuning /);
}

async function openLandscape(page: Page): Promise<void> {
  await openScale(page, "Dorian");
  await press(page, "Full screen");
}

export const scenes: Scene[] = [
  { name: "scale-list", state: createState(), open: (page) => openTab(page, "Scales") },
  {
    name: "scale-list-advanced",
    state: createState({ level: "advanced" }, "Db"),
    open: (page) => openTab(page, "Scales"),
  },
  { name: "scale-list-search", state: createState(), open: (page) => searchScales(page, "b9") },
  { name: "scale-list-no-results", open: (page) => searchScales(page, "polka") },
  {
    name: "scale-root-sheet",
    state: createState({}, "Db"),
    async open(page) {
      await openTab(page, "Scales");
      await press(page, /^Root /);
    },
  },
  ...INSTRUMENTS.map((instrument) => ({
    name: `scale-view-${instrument}`,
    state: createState({ instrument, tuningId: getDefaultTuningId(instrument) }),
    open: (page: Page) => openScale(page, instrument === "guitar" ? "Minor pentatonic" : "Major"),
  })),
  {
    name: "scale-view-left-handed",
    state: createState({ leftHanded: true }),
    async open(page) {
      await openScale(page, "Blues");
      await choose(page, "Degrees");
    },
  },
  {
    name: "scale-view-chromatic-eight-string",
    state: createState({ tuningId: "guitar-eight-string" }, "Gb"),
    open: (page) => openScale(page, "Chromatic"),
  },
  {
    name: "scale-view-chord-selected",
    state: createState({}, "G"),
    async open(page) {
      await openScale(page, "Major");
      await page.getByRole("checkbox", { name: "A minor", exact: true }).click();
    },
  },
  {
    name: "scale-view-playing",
    state: createState(),
    async open(page) {
      await openScale(page, "Harmonic minor");
      await press(page, "Play scale");
    },
  },
  {
    name: "scale-view-limited",
    state: { ...createState(), billing: { subscription: "none" } },
    async open(page) {
      await openScale(page);
      await press(page, "Play scale");
    },
  },
  { name: "scale-landscape-guitar", state: createState(), isLandscape: true, open: openLandscape },
  {
    name: "scale-landscape-eight-string",
    state: createState({ tuningId: "guitar-eight-string" }),
    isLandscape: true,
    open: openLandscape,
  },
  {
    name: "scale-landscape-piano",
    state: createState({ instrument: "piano", tuningId: "piano-standard" }, "C#m"),
    isLandscape: true,
    open: openLandscape,
  },
  {
    name: "instrument-sheet",
    async open(page) {
      await openScale(page);
      await press(page, "Instrument Guitar");
    },
  },
  {
    name: "tuning-sheet",
    state: createState({ tuningId: OPEN_E_MINOR.id }),
    open: openTuningSheet,
  },
  {
    name: "tuning-editor",
    state: createState(),
    async open(page) {
      await openTuningSheet(page);
      await press(page, `Edit ${OPEN_E_MINOR.name}`);
    },
  },
  {
    name: "tuning-editor-invalid",
    state: createState({ tuningId: "guitar-eight-string" }),
    async open(page) {
      await openTuningSheet(page);
      await press(page, "New tuning");
      await press(page, "Save");
    },
  },
];
