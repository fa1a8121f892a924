// Writes src/data/keyProfile.json, and reports cross-validation and chord-symbol coverage.
// Usage: npx tsx scripts/deriveKeyProfile.ts <corpus.jsonl>
import { writeFileSync } from "node:fs";
import path from "node:path";

import { findBestKey } from "@/lib/theory/keyFeatures";

import { CORPUS_CREDIT, type CorpusSong, readCorpusFromArguments, splitIntoFolds } from "./corpus";
import { countSymbolOutcomes } from "./keyDetection/coverage";
import { createSongSample, listSectionSamples, trainKeyProfile } from "./keyDetection/training";

const OUTPUT_PATH = path.join(__dirname, "../src/data/keyProfile.json");

function formatShare(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(2)}% (${count} of ${total})`;
}

function reportCrossValidation(songs: readonly CorpusSong[]): void {
  const folds = splitIntoFolds(songs).map(({ trainingItems, testItems }) => ({
    profile: trainKeyProfile(trainingItems),
    testItems,
  }));
  const sampleReaders = {
    songs: (song: CorpusSong) => [createSongSample(song)],
    sections: listSectionSamples,
  };
  for (const [name, listSamples] of Object.entries(sampleReaders)) {
    const results = folds.flatMap(({ profile, testItems }) =>
      testItems
        .flatMap(listSamples)
        .map((sample) => ({ sample, key: findBestKey(sample.chords, profile) })),
    );
    const tonicHits = results.filter(({ sample, key }) => key.root === sample.tonic);
    const keyHits = tonicHits.filter(({ sample, key }) => key.mode === sample.mode);
    const labelledCount = results.filter(({ sample }) => sample.mode !== null).length;
    console.log(`Tonic of ${name}: ${formatShare(tonicHits.length, results.length)}`);
    console.log(`Tonic and mode of ${name}: ${formatShare(keyHits.length, labelledCount)}`);
  }
}

function reportSymbolCoverage(songs: readonly CorpusSong[]): void {
  const counts = Object.entries(countSymbolOutcomes(songs));
  const total = counts.reduce((sum, [, count]) => sum + count, 0);
  for (const [outcome, count] of counts)
    console.log(`Symbols, ${outcome}: ${formatShare(count, total)}`);
}

const songs = readCorpusFromArguments();
writeFileSync(OUTPUT_PATH, JSON.stringify({ credit: CORPUS_CREDIT, ...trainKeyProfile(songs) }));
reportSymbolCoverage(songs);
reportCrossValidation(songs);
