import bass from "@assets/samples/bass.wav";
import cello from "@assets/samples/cello.wav";
import guitar from "@assets/samples/guitar.wav";
import piano from "@assets/samples/piano.wav";
import ukulele from "@assets/samples/ukulele.wav";
import viola from "@assets/samples/viola.wav";
import violin from "@assets/samples/violin.wav";
import { Asset } from "expo-asset";

import type { Instrument } from "@/lib/instruments";

const ASSET_MODULES = { bass, cello, guitar, piano, ukulele, viola, violin };

export function getSampleBankAsset(instrument: Instrument): Asset {
  return Asset.fromModule(ASSET_MODULES[instrument]);
}
