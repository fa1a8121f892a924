import { type Chord, toPitchClass } from "@/lib/theory";
import {
  CANDIDATE_KEYS,
  KEY_FEATURE_ROW_COUNT,
  type KeyFeature,
  type KeyProfile,
  listKeyFeatures,
  scoreKeyFeatures,
} from "@/lib/theory/keyFeatures";

import type { CorpusSong } from "../corpus";
import { parseLabels } from "./symbols";

export type KeySample = Pick<CorpusSong, "tonic" | "mode"> & {
  chords: Chord[];
  features: KeyFeature[];
};
type WeightedSample = KeySample & { weight: number };
type MutableProfile = { major: number[][]; minor: number[][] };

const ITERATION_COUNT = 150;
const LEARNING_RATE = 4;
const L2_PENALTY = 0.0005;

function createSample({ tonic, mode }: CorpusSong, sections: CorpusSong["sections"]): KeySample {
  const labels = sections.flatMap((section) => section.bars.flat());
  const chords = parseLabels(labels);
  return { tonic, mode, chords, features: listKeyFeatures(chords) };
}

export function createSongSample(song: CorpusSong): KeySample {
  return createSample(song, song.sections);
}

/** One sample for each distinct section of a song that stays in one key. */
export function listSectionSamples(song: CorpusSong): KeySample[] {
  if (song.keyChanges?.length) return [];
  const sections = new Map(song.sections.map((section) => [section.name, section]));
  return [...sections.values()]
    .map((section) => createSample(song, [section]))
    .filter(({ features }) => features.length > 0);
}

/** People also type a few bars, so a song's sections together weigh as much as the whole song. */
function listTrainingSamples(song: CorpusSong): WeightedSample[] {
  const sectionSamples = listSectionSamples(song);
  return [
    { ...createSongSample(song), weight: 1 },
    ...sectionSamples.map((sample) => ({ ...sample, weight: 1 / sectionSamples.length })),
  ];
}

function mapCells(
  getCell: (mode: keyof KeyProfile, row: number, column: number) => number,
): MutableProfile {
  const createRows = (mode: keyof KeyProfile): number[][] =>
    Array.from({ length: KEY_FEATURE_ROW_COUNT }, (_row, row) =>
      Array.from({ length: 12 }, (_column, column) => getCell(mode, row, column)),
    );
  return { major: createRows("major"), minor: createRows("minor") };
}

function normalise(values: readonly number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  return values.map((value) => value / total);
}

/** Adds the log-likelihood gradient of `sample`. A sample without a mode accepts both modes. */
function addGradient(gradient: MutableProfile, sample: WeightedSample, profile: KeyProfile): void {
  const odds = CANDIDATE_KEYS.map(({ root, mode }) =>
    Math.exp(scoreKeyFeatures(sample.features, root, profile[mode])),
  );
  const predicted = normalise(odds);
  const expected = normalise(
    CANDIDATE_KEYS.map(({ root, mode }, index) =>
      root === sample.tonic && mode === (sample.mode ?? mode) ? (odds[index] ?? 0) : 0,
    ),
  );
  CANDIDATE_KEYS.forEach((key, index) => {
    const error = sample.weight * ((expected[index] ?? 0) - (predicted[index] ?? 0));
    for (const { row, root, value } of sample.features) {
      const cells = gradient[key.mode][row] ?? [];
      const column = toPitchClass(root - key.root);
      cells[column] = (cells[column] ?? 0) + error * value;
    }
  });
}

/** Fits a multinomial logistic regression over the 24 keys by gradient ascent, to two decimals. */
export function trainKeyProfile(songs: readonly CorpusSong[]): KeyProfile {
  const samples = songs.flatMap(listTrainingSamples);
  const totalWeight = samples.reduce((sum, { weight }) => sum + weight, 0);
  let profile = mapCells(() => 0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradient = mapCells(() => 0);
    for (const sample of samples) addGradient(gradient, sample, profile);
    const previousProfile = profile;
    profile = mapCells((mode, row, column) => {
      const weight = previousProfile[mode][row]?.[column] ?? 0;
      const slope = (gradient[mode][row]?.[column] ?? 0) / totalWeight - L2_PENALTY * weight;
      return weight + LEARNING_RATE * slope;
    });
  }
  return mapCells((mode, row, column) => Number((profile[mode][row]?.[column] ?? 0).toFixed(2)));
}
