import { type SongDraft, spaceChords } from "@/lib/song";
import { type Chord, getParallelKey, type Key, parseNumeral } from "@/lib/theory";

import type { Template, TemplateSectionName } from "./types";

type TemplateText = { title: string; formatSectionName: (name: TemplateSectionName) => string };

function parseBar(labels: string, key: Key): Chord[] {
  return labels.split(" ").map((label) => {
    const chord = parseNumeral(label, key);
    if (!chord) throw new Error(`Invalid Roman label "${label}" in template bar "${labels}"`);
    return chord;
  });
}

/** Realises `template` on the tonic of `chosenKey`, in the template's own mode. */
export function toTemplateDraft(template: Template, chosenKey: Key, text: TemplateText): SongDraft {
  const { id, mode, timeSignature, tempo, playbackPattern } = template;
  const key = chosenKey.mode === mode ? chosenKey : getParallelKey(chosenKey);
  return {
    title: text.title,
    key,
    timeSignature,
    tempo,
    playbackPattern,
    templateId: id,
    sections: template.sections.map(({ name, degrees }) => ({
      name: text.formatSectionName(name),
      bars: degrees.split(" | ").map((labels) => spaceChords(parseBar(labels, key), timeSignature)),
    })),
  };
}
