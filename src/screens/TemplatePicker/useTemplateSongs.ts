import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { type Template, TEMPLATES, toTemplateDraft } from "@/data/templates";
import { buildSong, type Song } from "@/lib/song";
import type { Key, Transposition } from "@/lib/theory";

/** `song` is never stored. Its id stays the same across keys, so playback follows a key change. */
export type TemplateSong = { template: Template; song: Song };

export function useTemplateSongs(key: Key, transposition: Transposition): TemplateSong[] {
  const { t } = useTranslation("templates");
  return useMemo(
    () =>
      TEMPLATES.map((template) => {
        const draft = toTemplateDraft(template, key, {
          title: t(`templates.${template.id}.name`),
          formatSectionName: (name) => t(`sectionNames.${name}`),
        });
        const song = buildSong(
          { ...draft, transposition },
          { id: `template-${template.id}`, now: 0 },
        );
        return { template, song };
      }),
    [t, key, transposition],
  );
}
