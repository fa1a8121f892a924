import { toKey } from "@test/songs/createSong";
import { formatChart, listDegreeLabels } from "@test/songs/formatSong";

import { buildSong, getSongKey, TIME_SIGNATURES } from "@/lib/song";
import { type Key, listKeys } from "@/lib/theory";

import { GENRES, type Template, TEMPLATES, toTemplateDraft } from "..";

function buildTemplateSong(template: Template, key: Key) {
  const draft = toTemplateDraft(template, key, { title: template.id, formatSectionName: String });
  return buildSong(draft, { id: "song-1", now: 0 });
}

test.each(GENRES)("%s has at least five templates", (genre) => {
  expect(TEMPLATES.filter((template) => template.genre === genre).length).toBeGreaterThanOrEqual(5);
});

test.each(GENRES)("%s has a template in a minor key", (genre) => {
  expect(TEMPLATES).toContainEqual(expect.objectContaining({ genre, mode: "minor" }));
});

test("every time signature has a template", () => {
  expect(new Set(TEMPLATES.map(({ timeSignature }) => timeSignature))).toEqual(
    new Set(TIME_SIGNATURES),
  );
});

test("template ids are unique", () => {
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
});

test.each(TEMPLATES)("$id keeps its written labels in every key", (template) => {
  const writtenLabels = template.sections.flatMap(({ degrees }) => degrees.split(/[ |]+/));
  for (const key of listKeys(template.mode)) {
    expect(listDegreeLabels(buildTemplateSong(template, key))).toEqual(writtenLabels);
  }
});

test("the first Blues template in A is a 12-bar blues on A7, D7 and E7", () => {
  const template = TEMPLATES.find(({ genre }) => genre === "blues")!;
  expect(formatChart(buildTemplateSong(template, toKey("A"))).split(" || ")).toEqual([
    "A7 | A7 | A7 | A7 | D7 | D7 | A7 | A7 | E7 | D7 | A7 | E7",
    "A7 | D7 | A7 | A7 | D7 | D7 | A7 | A7 | E7 | D7 | A7 | E7",
  ]);
});

test("a minor template takes the parallel minor of a major key", () => {
  const template = TEMPLATES.find(({ mode }) => mode === "minor")!;
  expect(getSongKey(buildTemplateSong(template, toKey("A")))).toEqual(toKey("Am"));
});
