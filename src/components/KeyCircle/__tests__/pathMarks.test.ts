import { toChords } from "@test/songs/createSong";

import { buildPathMarks } from "../pathMarks";

function getBadgeOfC(symbols: string, activeIndex: number) {
  return buildPathMarks(toChords(symbols), activeIndex).find(({ chord }) => chord.root === 0)
    ?.badge;
}

it("lists both visits of a wedge", () => {
  expect(getBadgeOfC("C G C7", 0)).toBe("1·3");
});

it("shows the next visit of a wedge that has more", () => {
  expect(getBadgeOfC("C G C F C", 3)).toBe("5");
});
