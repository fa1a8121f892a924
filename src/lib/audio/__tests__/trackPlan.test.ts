import { createSong } from "@test/songs/createSong";
import { createVariedSong } from "@test/songs/variedSong";

import { setTempo, setTitle } from "@/lib/song";

import { getCueAt, mapTrackSeconds } from "../cues";
import { planLeadIn } from "../leadIn";
import { getBarSeconds, isSamePlan, planLoop, type TrackPlan } from "../trackPlan";

const OPTIONS = { hasMetronome: true, speedPercent: 100, loopSectionId: null };
const song = createSong({ Verse: "C | F G | ", Chorus: "Am | Em" }, { tempo: 120 });
const [verseId, chorusId] = song.sections.map(({ id }) => id) as [string, string];
const loop = planLoop(song, OPTIONS);

function listBarNames({ bars }: TrackPlan) {
  return bars.map(({ position }) =>
    position ? `${position.sectionId === verseId ? "V" : "C"}${position.barIndex + 1}` : "count-in",
  );
}

describe("planLoop", () => {
  it("repeats a short song in whole passes to 30 seconds", () => {
    expect(listBarNames(loop).join(" ")).toBe("V1 V2 V3 C1 C2 V1 V2 V3 C1 C2 V1 V2 V3 C1 C2");
  });

  it("covers only the looped section", () => {
    const plan = planLoop(song, { ...OPTIONS, loopSectionId: chorusId });
    expect(new Set(listBarNames(plan))).toEqual(new Set(["C1", "C2"]));
  });

  it("stretches the bars at a practice speed", () => {
    expect(getBarSeconds(planLoop(song, { ...OPTIONS, speedPercent: 50 }))).toBe(4);
  });
});

describe("planLeadIn with a count-in", () => {
  const { plan, nextBarIndex } = planLeadIn(loop, 3, true)!;
  const barNames = listBarNames(plan);

  it("leads into the start bar", () => {
    expect(barNames.slice(0, 4)).toEqual(["count-in", "C1", "C2", "V1"]);
  });

  it("counts in once", () => {
    expect(barNames.lastIndexOf("count-in")).toBe(0);
  });

  it("ends where the loop begins", () => {
    expect([barNames.at(-1), nextBarIndex]).toEqual(["C2", 0]);
  });
});

describe("planLeadIn without a count-in", () => {
  const variedLoop = planLoop(createVariedSong(96, 40), OPTIONS);

  it("is not needed for a long song that repeats its bars", () => {
    const repetitiveLoop = planLoop(createSong("C | F | G | Am", { tempo: 40 }), OPTIONS);
    const bars = Array.from({ length: 40 }, () => repetitiveLoop.bars).flat();
    expect(planLeadIn({ ...repetitiveLoop, bars }, 0, false)).toBeNull();
  });

  it("covers five minutes of a song with more distinct bars than that", () => {
    const { plan, nextBarIndex } = planLeadIn(variedLoop, 10, false)!;
    expect([plan.bars, nextBarIndex]).toEqual([variedLoop.bars.slice(10, 60), 60]);
  });

  it("runs on past the song's end when it starts in the last bar", () => {
    const { plan, nextBarIndex } = planLeadIn(variedLoop, 95, false)!;
    expect([plan.bars[1], nextBarIndex]).toEqual([variedLoop.bars[0], 49]);
  });
});

describe("isSamePlan", () => {
  it("ignores an edit that cannot be heard", () => {
    expect(isSamePlan(loop, planLoop(setTitle(song, "Renamed"), OPTIONS))).toBe(true);
  });

  it("detects a tempo change", () => {
    expect(isSamePlan(loop, planLoop(setTempo(song, 121), OPTIONS))).toBe(false);
  });
});

describe("getCueAt", () => {
  it("finds the second chord of a split bar", () => {
    expect(getCueAt(loop, 3.2)).toMatchObject({
      position: { sectionId: verseId, barIndex: 1, chordIndex: 1 },
      startSeconds: 3,
      endSeconds: 4,
    });
  });

  it("spans the whole of a silent bar", () => {
    expect(getCueAt(loop, 5)).toMatchObject({ startSeconds: 4, endSeconds: 6 });
  });

  it("wraps at the end of a looping track", () => {
    expect(getCueAt(loop, 30).position).toEqual({ sectionId: verseId, barIndex: 0, chordIndex: 0 });
  });

  it("stays on the last bar at the end of a track that plays once", () => {
    expect(getCueAt({ ...loop, isLooping: false }, 30).position?.sectionId).toBe(chorusId);
  });

  it("numbers the pulses of the count-in", () => {
    expect(getCueAt(planLeadIn(loop, 0, true)!.plan, 1.1)).toMatchObject({
      position: null,
      countInNumber: 3,
    });
  });

  it("moves to the next cue at each cue's end, at a tempo with inexact times", () => {
    const plan = planLoop(setTempo(song, 97), OPTIONS);
    let cue = getCueAt(plan, 0);
    for (let cueCount = 0; cueCount < 100; cueCount++) {
      const nextCue = getCueAt(plan, cue.endSeconds);
      expect(nextCue.startSeconds).toBeCloseTo(cue.endSeconds, 4);
      cue = nextCue;
    }
  });
});

describe("mapTrackSeconds", () => {
  it("keeps the bar and the pulse across a tempo change", () => {
    expect(mapTrackSeconds(loop, 13, planLoop(setTempo(song, 60), OPTIONS))).toBe(6);
  });

  it("moves to the next remaining bar when the sounding bar is removed", () => {
    const shorterSong = createSong({ Verse: "C | F G", Chorus: "Am | Em" }, { tempo: 120 });
    expect(mapTrackSeconds(loop, 5, planLoop(shorterSong, OPTIONS))).toBe(4);
  });

  it("moves to the start of a newly looped section", () => {
    expect(mapTrackSeconds(loop, 3, planLoop(song, { ...OPTIONS, loopSectionId: chorusId }))).toBe(
      0,
    );
  });
});
