import { useTranslation } from "react-i18next";

import type { Song, SongDraft } from "@/lib/song";

import { useStores } from "./useStores";

/** Returns a function that trims a title, and replaces an empty one with "Untitled song n". */
export function useResolveTitle(): (title: string) => string {
  const { t } = useTranslation("songs");
  const stores = useStores();
  return function resolveTitle(title) {
    if (title.trim() !== "") return title.trim();
    const usedTitles = new Set(
      Object.values(stores.songs.getState().songs).map((song) => song.title),
    );
    let number = 1;
    while (usedTitles.has(t("untitled", { number }))) number += 1;
    return t("untitled", { number });
  };
}

/** Returns a function that stores a new song and makes it the open song. The caller checks access. */
export function useCreateSong(): (draft: SongDraft) => Song {
  const stores = useStores();
  const resolveTitle = useResolveTitle();
  return function createSong(draft) {
    const song = stores.songs.getState().createSong({
      ...draft,
      title: resolveTitle(draft.title),
      transposition: draft.transposition ?? stores.settings.getState().defaultTransposition,
    });
    stores.selection.getState().openSong(song.id);
    return song;
  };
}
