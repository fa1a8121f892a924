import type { Song } from "./schema";
import {
  createSections,
  readSections,
  type SectionDraft,
  spliceSection,
  writeSections,
} from "./sectionContent";
import { normalizeLyrics, normalizeSectionName } from "./text";

export function addSection(song: Song, draft: SectionDraft): Song {
  return writeSections(song, [...readSections(song), ...createSections([draft], song.sections)]);
}

export function renameSection(song: Song, sectionId: string, name: string): Song {
  return spliceSection(song, sectionId, (section) => [
    { ...section, name: normalizeSectionName(name) },
  ]);
}

export function setSectionLyrics(song: Song, sectionId: string, lyrics: string): Song {
  return spliceSection(song, sectionId, (section) => [
    { ...section, lyrics: normalizeLyrics(lyrics) },
  ]);
}

/** Inserts a copy after the section. */
export function duplicateSection(song: Song, sectionId: string): Song {
  return spliceSection(song, sectionId, (section) => [
    section,
    ...createSections([section], song.sections),
  ]);
}

export function removeSection(song: Song, sectionId: string): Song {
  return spliceSection(song, sectionId, () => []);
}

/** Replaces the section with `drafts`, the first of which takes over `sectionId`. */
export function replaceSection(
  song: Song,
  sectionId: string,
  drafts: readonly SectionDraft[],
): Song {
  return spliceSection(song, sectionId, () =>
    createSections(drafts, song.sections).map((section, index) =>
      index === 0 ? { ...section, id: sectionId } : section,
    ),
  );
}

export function moveSection(song: Song, sectionId: string, toIndex: number): Song {
  const sections = readSections(song);
  const movedSection = sections.find(({ id }) => id === sectionId);
  if (!movedSection || !sections[toIndex]) {
    throw new RangeError(
      `Cannot move section ${sectionId} to index ${toIndex} of ${sections.length}`,
    );
  }
  const reorderedSections = sections.filter((section) => section !== movedSection);
  reorderedSections.splice(toIndex, 0, movedSection);
  return writeSections(song, reorderedSections);
}
