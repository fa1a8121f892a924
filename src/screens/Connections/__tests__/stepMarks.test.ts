import { createSong } from "@test/songs/createSong";

import { getNoteEvents } from "@/lib/song";
import { listProgressionSteps } from "@/lib/theory";

import { buildStepMarks } from "../stepMarks";

function getFirstBadge(chart: string, activeIndex: number, root: number) {
  const steps = listProgressionSteps(getNoteEvents(createSong(chart)));
  return buildStepMarks(steps, activeIndex).find(({ chord }) => chord.root === root)?.badge;
}

it("lists both visits of a wedge", () => {
  expect(getFirstBadge("C | G | C7", 0, 0)).toBe("1·3");
});

it("shows the next visit of a wedge that has more", () => {
  expect(getFirstBadge("C | G | C | F | C", 3, 0)).toBe("5");
});
