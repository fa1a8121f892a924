import { mockFiles, MockPlayer } from "@test/audio/expoModuleMocks";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createPhoneAudio } from "../audio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const { MockDirectory, MockFile } = jest.requireActual("@test/audio/expoModuleMocks");
  return { Directory: MockDirectory, File: MockFile, Paths: { cache: "cache" } };
});
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "bundle/bank.wav" }) }) },
}));

let players: MockPlayer[];

function stubPlayers(overrides: Partial<MockPlayer> = {}) {
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    const player = Object.assign(new MockPlayer(), overrides);
    players.push(player);
    return player as never;
  });
}

function createTrackOptions(isLooping = true) {
  return { isLooping, onProgress: jest.fn(), onEnd: jest.fn() };
}

async function playTrack({ isLooping = true, startSeconds = 0 } = {}) {
  const track = createPhoneAudio().createTrack();
  const options = createTrackOptions(isLooping);
  track.write(Uint8Array.of(1, 2));
  track.write(Uint8Array.of(3));
  await track.load(options);
  await Promise.all([track.play(startSeconds), jest.advanceTimersByTimeAsync(0)]);
  return { track, player: players[0]!, ...options };
}

async function playClips(clipCount: number) {
  const audio = createPhoneAudio();
  for (let index = 0; index < clipCount; index++) await audio.playClip(Uint8Array.of(index));
  return audio;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockFiles.clear();
  players = [];
  stubPlayers();
});

afterEach(() => jest.useRealTimers());

it("reads a sample bank from its downloaded asset", async () => {
  mockFiles.set("bundle/bank.wav", [7, 8]);
  expect(await createPhoneAudio().readSampleBank("cello")).toEqual(Uint8Array.of(7, 8));
});

it("deletes the files of an earlier run", () => {
  mockFiles.set("cache/playback/41.wav", []);
  createPhoneAudio().createTrack();
  expect([...mockFiles.keys()]).toEqual(["cache/playback/0.wav"]);
});

describe("a track", () => {
  it("loops the file that its chunks were streamed to", async () => {
    const { player } = await playTrack();
    expect(mockFiles.get("cache/playback/0.wav")).toEqual([1, 2, 3]);
    expect(createAudioPlayer).toHaveBeenCalledWith(
      { uri: "cache/playback/0.wav" },
      { updateInterval: 100, keepAudioSessionActive: true },
    );
    expect(player).toMatchObject({ loop: true, playing: true });
  });

  it("plays under the silent switch, alone, and only in the foreground", async () => {
    await playTrack();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
      shouldPlayInBackground: false,
    });
  });

  it("seeks to its start with zero tolerance", async () => {
    const { player } = await playTrack({ startSeconds: 3.5 });
    expect(player.seekTo).toHaveBeenCalledWith(3.5, 0, 0);
  });

  it("reports progress from status events", async () => {
    const { player, onProgress } = await playTrack();
    player.emitStatus({ currentTime: 1.25 });
    expect(onProgress).toHaveBeenCalledWith(1.25);
  });

  it.each([
    ["an unrequested pause", { timeControlStatus: "paused", currentTime: 4 }, "interrupted"],
    ["didJustFinish", { didJustFinish: true, currentTime: 30 }, "finished"],
    ["a pause at the end", { timeControlStatus: "paused", currentTime: 30 }, "finished"],
    ["a player error", { error: "Source error" }, "failed"],
  ])("ends once on %s", async (_, status, expectedReason) => {
    const { player, onEnd } = await playTrack({ isLooping: false });
    player.emitStatus(status);
    player.emitStatus(status);
    expect(onEnd.mock.calls).toEqual([[expectedReason]]);
  });

  it("does not report a pause from before it started as an interruption", async () => {
    stubPlayers({ queuedStatuses: [{ playing: false, timeControlStatus: "paused" }] });
    const { onEnd } = await playTrack();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it("continues while iOS buffers the next pass of the loop", async () => {
    const { player, onEnd } = await playTrack();
    player.emitStatus({ playing: false, timeControlStatus: "waitingToPlayAtSpecifiedRate" });
    expect(onEnd).not.toHaveBeenCalled();
  });

  it("releases its player and deletes its file", async () => {
    const { track, player } = await playTrack();
    track.release();
    expect(
      [player.pause, player.remove, player.release].map(({ mock }) => mock.calls.length),
    ).toEqual([1, 1, 1]);
    expect(mockFiles.size).toBe(0);
  });

  it("does not report its own release as an interruption", async () => {
    const { track, player, onEnd } = await playTrack();
    track.release();
    player.emitStatus({ timeControlStatus: "paused", currentTime: 4 });
    expect(onEnd).not.toHaveBeenCalled();
  });

  it("creates no player when it is released during load", async () => {
    const track = createPhoneAudio().createTrack();
    const loading = track.load(createTrackOptions());
    track.release();
    await expect(loading).rejects.toThrow("was released");
    expect(players).toEqual([]);
  });

  it("rejects load when the player never becomes ready", async () => {
    stubPlayers({ isLoaded: false });
    const loading = createPhoneAudio().createTrack().load(createTrackOptions());
    await Promise.all([
      expect(loading).rejects.toThrow('"isLoaded" was still false'),
      jest.runAllTimersAsync(),
    ]);
  });
});

describe("clips", () => {
  it("rotate through three players", async () => {
    await playClips(4);
    expect(players).toHaveLength(3);
    expect(players[0]!.replace).toHaveBeenCalledWith({ uri: "cache/playback/3.wav" });
    expect(players[0]!.play).toHaveBeenCalledTimes(2);
  });

  it("keep only the files that a player holds", async () => {
    await playClips(5);
    expect([...mockFiles.values()]).toEqual([[2], [3], [4]]);
  });

  it("are released by stopClips, so that nothing resumes", async () => {
    (await playClips(2)).stopClips();
    expect(players.map(({ release }) => release.mock.calls.length)).toEqual([1, 1]);
    expect(mockFiles.size).toBe(0);
  });
});
