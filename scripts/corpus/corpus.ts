import { readFileSync } from "node:fs";

import * as z from "zod/mini";

import { type HarteChord, parseHarteLabel } from "./harte";

export const CORPUS_CREDIT =
  "Derived from the McGill Billboard Project 2.0 (Burgoyne, Wild and Fujinaga, ISMIR 2011; CC0), " +
  "as distributed in ChoCo (smashub/choco; CC BY 4.0).";

const corpusSongSchema = z.object({
  id: z.string(),
  tonic: z.number(),
  /** Null where the song's tonic chords disagree on the third. */
  mode: z.nullable(z.enum(["major", "minor"])),
  meter: z.string(),
  sections: z.array(z.object({ name: z.string(), bars: z.array(z.array(z.string())) })),
  keyChanges: z.optional(z.array(z.object({ bar: z.number(), tonic: z.number() }))),
});

export type CorpusSong = z.infer<typeof corpusSongSchema>;

/**
 * Reads the JSON Lines corpus whose path is the script's first argument: one song a line, with
 * chord labels in Harte syntax.
 */
export function readCorpusFromArguments(): CorpusSong[] {
  const corpusPath = process.argv[2];
  if (!corpusPath) throw new Error("Missing argument: the path of the corpus's .jsonl file");
  return readFileSync(corpusPath, "utf8")
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map((line) => corpusSongSchema.parse(JSON.parse(line)));
}

/** A song's chords in order, each with the tonic of its bar. Omits the labels "N" and "X". */
export function listCorpusChords(song: CorpusSong): (HarteChord & { tonic: number })[] {
  return song.sections
    .flatMap((section) => section.bars)
    .flatMap((labels, barIndex) => {
      const tonic = song.keyChanges?.findLast(({ bar }) => bar <= barIndex)?.tonic ?? song.tonic;
      return labels.flatMap((label) => {
        const chord = parseHarteLabel(label);
        return chord ? [{ ...chord, tonic }] : [];
      });
    });
}
