/** Every sample bank, track and clip is mono 16-bit PCM at this rate. */
export const SAMPLE_RATE = 24_000;

const BYTES_PER_FRAME = 2;
const HEADER_BYTE_COUNT = 44;

export function toFrameCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function encodeWavHeader(frameCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const writeTag = (offset: number, tag: string): void =>
    header.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );
  const dataByteCount = frameCount * BYTES_PER_FRAME;

  writeTag(0, "RIFF");
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeTag(8, "WAVE");
  writeTag(12, "fmt ");
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BYTES_PER_FRAME * 8, true);
  writeTag(36, "data");
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** A view of `frames`, not a copy. WAV data is little-endian, as are ARM and x86. */
export function toPcmBytes(frames: Int16Array): Uint8Array {
  return new Uint8Array(frames.buffer, frames.byteOffset, frames.byteLength);
}

export function encodeWav(frames: Int16Array): Uint8Array {
  const wavBytes = new Uint8Array(HEADER_BYTE_COUNT + frames.byteLength);
  wavBytes.set(encodeWavHeader(frames.length));
  wavBytes.set(toPcmBytes(frames), HEADER_BYTE_COUNT);
  return wavBytes;
}

/** A view of the frames of a file that `encodeWav` wrote. */
export function decodeWav(wavBytes: Uint8Array): Int16Array {
  const frameCount = (wavBytes.byteLength - HEADER_BYTE_COUNT) / BYTES_PER_FRAME;
  return new Int16Array(wavBytes.buffer, wavBytes.byteOffset + HEADER_BYTE_COUNT, frameCount);
}
