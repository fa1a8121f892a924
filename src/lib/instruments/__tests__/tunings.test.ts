import { getPresetTuning, OPEN_E_MINOR, PRESET_TUNINGS } from "@test/instruments/tunings";

import {
  addLowString,
  customTuningSchema,
  getDefaultTuning,
  resolveTuning,
  spellOpenStrings,
  validateTuningName,
} from "..";

const STRING_TUNINGS = PRESET_TUNINGS.filter(({ instrument }) => instrument !== "piano");

describe("preset tunings", () => {
  it("number at least 25, each with its own id", () => {
    const ids = STRING_TUNINGS.map(({ id }) => id);
    expect(ids.length).toBeGreaterThanOrEqual(25);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it.each([
    ["guitar", [40, 45, 50, 55, 59, 64]],
    ["bass", [28, 33, 38, 43]],
    ["ukulele", [67, 60, 64, 69]],
    ["violin", [55, 62, 69, 76]],
    ["viola", [48, 55, 62, 69]],
    ["cello", [36, 43, 50, 57]],
  ] as const)("start the %s in standard tuning", (instrument, strings) => {
    expect(getDefaultTuning(instrument).strings).toEqual(strings);
  });

  it("are each a valid start for a custom tuning", () => {
    expect(
      STRING_TUNINGS.filter((tuning) => !customTuningSchema.safeParse(tuning).success),
    ).toEqual([]);
  });
});

describe("resolveTuning", () => {
  it("finds a custom tuning", () => {
    expect(resolveTuning("guitar", OPEN_E_MINOR.id, [OPEN_E_MINOR])).toBe(OPEN_E_MINOR);
  });

  it("falls back to standard for an unknown id", () => {
    expect(resolveTuning("guitar", "deleted", []).id).toBe("guitar-standard");
  });

  it("falls back to standard for another instrument's tuning", () => {
    expect(resolveTuning("bass", OPEN_E_MINOR.id, [OPEN_E_MINOR]).id).toBe("bass-standard");
  });
});

describe("spellOpenStrings", () => {
  it.each([
    ["guitar-open-d", "D2 A2 D3 F#3 A3 D4"],
    ["guitar-half-step-down", "Eb2 Ab2 Db3 Gb3 Bb3 Eb4"],
    ["bass-five-string", "B0 E1 A1 D2 G2"],
  ])("spells %s as %s", (tuningId, expected) => {
    const openStrings = spellOpenStrings(getPresetTuning(tuningId).strings);
    expect(openStrings.map(({ name, octave }) => name + octave).join(" ")).toBe(expected);
  });
});

describe("validateTuningName", () => {
  it.each([
    ["   ", "empty"],
    ["x".repeat(31), "tooLong"],
    ["🎸".repeat(30), null],
    ["drop d", "duplicate"],
    ["  OPEN  e\u00a0minor ", "duplicate"],
    ["Low G", null],
  ])("reports %p as %p for a new guitar tuning", (name, expected) => {
    expect(validateTuningName({ ...OPEN_E_MINOR, id: null, name }, [OPEN_E_MINOR])).toBe(expected);
  });

  it("lets an edited tuning keep its name", () => {
    expect(validateTuningName(OPEN_E_MINOR, [OPEN_E_MINOR])).toBeNull();
  });
});

describe("addLowString", () => {
  it("adds a fourth below on a fretted instrument", () => {
    expect(addLowString(OPEN_E_MINOR)).toEqual([35, ...OPEN_E_MINOR.strings]);
  });

  it("adds a fifth below on a bowed instrument", () => {
    const violin = { ...OPEN_E_MINOR, instrument: "violin", strings: [55, 62, 69, 76] } as const;
    expect(addLowString(violin)[0]).toBe(48);
  });

  it("stays within the instrument's range", () => {
    expect(addLowString({ ...OPEN_E_MINOR, strings: [29, 45, 50, 55] })[0]).toBe(28);
  });
});
