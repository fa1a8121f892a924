import type { Song } from "@/lib/song";

const searchTextBySong = new WeakMap<Song, string>();

/** Drops case, accents and apostrophes, and reads ♭ and ♯ as they are typed. */
function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, "")
    .replaceAll("ß", "ss")
    .replaceAll("♭", "b")
    .replaceAll("♯", "#")
    .replace(/[–—]/g, "-");
}

function getSearchText(song: Song): string {
  const searchText =
    searchTextBySong.get(song) ??
    foldText([song.title, ...song.sections.map(({ lyrics }) => lyrics)].join("\n"));
  searchTextBySong.set(song, searchText);
  return searchText;
}

function compareByLastEdit(first: Song, second: Song): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

/** The songs whose title or lyrics contain every word of `query`, most recently edited first. */
export function searchSongs(songs: readonly Song[], query: string): Song[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return songs
    .filter((song) => words.every((word) => getSearchText(song).includes(word)))
    .sort(compareByLastEdit);
}
