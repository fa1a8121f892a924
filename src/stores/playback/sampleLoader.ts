import {
  createSongRenderer,
  decodeSampleBank,
  type SampleBank,
  type SongRenderer,
} from "@/lib/audio";
import type { Instrument } from "@/lib/instruments";
import type { AudioService } from "@/services/audio";

export type SampleLoader = {
  loadBank(instrument: Instrument): Promise<SampleBank>;
  loadSongRenderer(): Promise<SongRenderer>;
};

/** Reads each sample bank once, on first use. A failed read is tried again on the next call. */
export function createSampleLoader(audio: AudioService): SampleLoader {
  const banks = new Map<Instrument, Promise<SampleBank>>();
  let songRenderer: SongRenderer | null = null;

  async function loadBank(instrument: Instrument): Promise<SampleBank> {
    const bank =
      banks.get(instrument) ??
      audio.readSampleBank(instrument).then((wavBytes) => decodeSampleBank(instrument, wavBytes));
    banks.set(instrument, bank);
    try {
      return await bank;
    } catch (error) {
      banks.delete(instrument);
      throw error;
    }
  }

  return {
    loadBank,
    async loadSongRenderer() {
      const pianoBank = await loadBank("piano");
      songRenderer ??= createSongRenderer(pianoBank);
      return songRenderer;
    },
  };
}
