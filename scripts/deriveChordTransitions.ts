// Usage: npx tsx scripts/deriveChordTransitions.ts <corpus.jsonl>
import { writeFileSync } from "node:fs";
import path from "node:path";

import { rankNextTriads } from "@/lib/theory/suggestionsModel";

import { CORPUS_CREDIT, readCorpusFromArguments } from "./corpus";
import { type Ranker, reportCrossValidation } from "./suggestions/crossValidation";
import { buildTransitionTable, toProgressions } from "./suggestions/transitionTable";

const OUTPUT_PATH = path.join(__dirname, "../src/data/chordTransitions.json");

/** The baseline: the mode's most frequent chords, other than the last one. */
const rankByFrequency: Ranker = (previousChords, key, table) => {
  const lastChord = previousChords.at(-1);
  return rankNextTriads([], key, table).filter(
    ({ root, quality }) => root !== lastChord?.root || quality !== lastChord.quality,
  );
};

const progressions = toProgressions(readCorpusFromArguments());
const json = JSON.stringify({ credit: CORPUS_CREDIT, ...buildTransitionTable(progressions) });
writeFileSync(OUTPUT_PATH, `${json}\n`);

console.log(`Wrote ${json.length + 1} bytes from ${progressions.length} songs to ${OUTPUT_PATH}`);
console.log(`Suggestions\n${reportCrossValidation(progressions, rankNextTriads)}`);
console.log(`Most frequent chords\n${reportCrossValidation(progressions, rankByFrequency)}`);
