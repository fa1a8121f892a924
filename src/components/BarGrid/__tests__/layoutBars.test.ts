import { BAR_GAP, layoutBars } from "../layoutBars";

const ROW_WIDTH = 358;

function toLabels(chart) {
  return chart
    .split("|")
    .map((bar) => (bar.match(/\S+/g) ?? []).map((symbol) => ({ symbol, numeral: "I" })));
}

function layoutChart(chart, chipScale = 1) {
  const labels = toLabels(chart);
  return layoutBars(labels, labels.length, ROW_WIDTH, chipScale);
}

function listBarIndexes(rows) {
  return rows.map((cells) => cells.map(({ barIndex }) => barIndex));
}

test("bars go four to a row", () => {
  expect(listBarIndexes(layoutChart("C|F|G|C|F|G"))).toEqual([
    [0, 1, 2, 3],
    [4, 5],
  ]);
});

test("a two-chord bar keeps the width of its column", () => {
  const [cells] = layoutChart("C|F|Am D7|C");
  expect(cells.map(({ width }) => width)).toEqual([85, 85, 85, 85]);
});

test("a wider bar takes width from its neighbours and the row stays full", () => {
  const [cells] = layoutChart("C|F|Am7♭5 D7♭9|C");
  expect(cells[2].width).toBeGreaterThan(cells[0].width);
  expect(cells.reduce((total, { width }) => total + width, 3 * BAR_GAP)).toBeCloseTo(ROW_WIDTH);
});

test("a bar of four long chords gets a row of its own, and later rows start on bar 5", () => {
  const rows = layoutChart("F♯maj7♯11/A♯ C♯m7♭5/G D♯m(maj7) G♯7♭13/B♯|C|F|G|C");
  expect(listBarIndexes(rows)).toEqual([[0], [1], [2, 3], [4]]);
});

test("larger chips halve a row of two-chord bars instead of shrinking their text", () => {
  const chart = "Dm7 G7|Dm7 G7|Dm7 G7|Dm7 G7";
  expect([layoutChart(chart).length, layoutChart(chart, 1.3).length]).toEqual([1, 2]);
});

test("in an overfull bar, a short chord keeps a touch target and leaves the rest to long ones", () => {
  const [[{ chordWidths }]] = layoutChart("F♯maj7♯11/A♯ C♯maj7♯11/G D♯m(maj7)/F♯ C", 1.3);
  expect(chordWidths[3]).toBe(38);
});
