import type { Song } from "@/lib/song";

const LABEL_PATTERN = /"templateId":"(edit-\d+)"/;

/**
 * Records which edits reached storage and what their authors had on screen, independently of
 * version vectors. An edit's label travels in `templateId`, which a tombstone keeps.
 */
export class EditLog {
  private readonly edits = new Map<string, { parentLabel: string | null; isDeletion: boolean }>();
  private readonly storedLabels = new Set<string>();

  /** Returns `song` under a new label. Its previous label names the edit that this one replaces. */
  labelEdit(song: Song): Song {
    const label = `edit-${this.edits.size}`;
    this.edits.set(label, { parentLabel: song.templateId, isDeletion: song.deleted });
    return { ...song, templateId: label };
  }

  recordStoredValue(value: string): void {
    const label = LABEL_PATTERN.exec(value)?.[1];
    if (label) this.storedLabels.add(label);
  }

  /** Lists the stored edits that are neither in `songs` nor replaced by someone who saw them. */
  listLostEdits(songs: readonly Song[]): string[] {
    const accountedLabels = new Set(songs.map((song) => song.templateId));
    for (const storedLabel of this.storedLabels) {
      let label = this.edits.get(storedLabel)?.parentLabel;
      for (; label; label = this.edits.get(label)?.parentLabel) accountedLabels.add(label);
    }
    return Array.from(this.storedLabels).filter(
      (label) => !accountedLabels.has(label) && !this.edits.get(label)?.isDeletion,
    );
  }
}
