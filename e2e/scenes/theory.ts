import type { InitialState } from "@test/initialState";

import { createKey } from "@/lib/theory";

import { openTab, press } from "../support/app";
import type { Scene } from "../support/scene";

const CARD_TITLES = {
  intervals: "Intervals",
  chords: "Building chords",
  harmony: "Chords in a key",
  numbers: "Chord numbers",
  circle: "The circle of fifths",
};

const BEGINNER: InitialState = { selection: { key: createKey(7, "major") } };

/** The longest names: seventh chords in a key of six sharps, under a transposition. */
const ADVANCED: InitialState = {
  selection: { key: createKey(1, "minor") },
  settings: { level: "advanced", defaultTransposition: "Bb", numbering: "nashville" },
};

function createCardScenes(suffix: string, state: InitialState): Scene[] {
  return Object.entries(CARD_TITLES).map(([cardId, title]) => ({
    name: `theory-${cardId}${suffix}`,
    state,
    async open(page) {
      await openTab(page, "Theory");
      await press(page, new RegExp(`^${title}`));
    },
  }));
}

export const scenes: Scene[] = [
  { name: "theory-hub", state: BEGINNER, open: (page) => openTab(page, "Theory") },
  ...createCardScenes("", BEGINNER),
  ...createCardScenes("-advanced", ADVANCED),
  {
    name: "theory-text",
    state: { selection: { key: createKey(9, "minor") }, settings: { level: "intermediate" } },
    async open(page) {
      await openTab(page, "Theory");
      await press(page, new RegExp(`^${CARD_TITLES.circle}`));
      await page.getByText(/backbone of jazz/).evaluate((text) => text.scrollIntoView());
    },
  },
];
