import type { ReactElement } from "react";

import { SectionPreview } from "@/components/BarGrid";
import type { Notation } from "@/hooks/useNotation";
import { usePlaybackStore } from "@/hooks/useStores";
import { getSectionBars, type Section } from "@/lib/song";

type PreviewSectionProps = { section: Section; describeChord: Notation["describeChord"] };

/** Subscribes to playback, so that a passing bar re-renders its own section only. */
export function PreviewSection({ section, describeChord }: PreviewSectionProps): ReactElement {
  const soundingPosition = usePlaybackStore(({ songId, position }) =>
    songId === section.songId && position?.sectionId === section.id ? position : null,
  );
  return (
    <SectionPreview
      section={{ name: section.name, bars: getSectionBars(section) }}
      describeChord={describeChord}
      soundingPosition={soundingPosition}
    />
  );
}
