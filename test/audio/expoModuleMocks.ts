import type { AudioStatus } from "expo-audio";

type StatusListener = (status: Partial<AudioStatus>) => void;

/** The contents of each mock file, by URI. */
export const mockFiles = new Map<string, number[]>();

/** The part of expo-file-system's `File` that the audio service calls. */
export class MockFile {
  readonly uri: string;

  constructor(parent: string | { uri: string }, name?: string) {
    this.uri = typeof parent === "string" ? parent : `${parent.uri}/${name}`;
  }

  get exists(): boolean {
    return mockFiles.has(this.uri);
  }

  create = (): void => void mockFiles.set(this.uri, []);
  delete = (): void => void mockFiles.delete(this.uri);
  write = (bytes: Uint8Array): void => void mockFiles.get(this.uri)?.push(...bytes);
  bytes = async (): Promise<Uint8Array> => Uint8Array.from(mockFiles.get(this.uri) ?? []);
  open = (): object => ({ writeBytes: this.write, close: jest.fn() });
}

export class MockDirectory {
  readonly uri: string;

  constructor(parentUri: string, name: string) {
    this.uri = `${parentUri}/${name}`;
  }

  private listUris(): string[] {
    return [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists(): boolean {
    return this.listUris().length > 0;
  }

  delete = (): void => this.listUris().forEach((uri) => mockFiles.delete(uri));
}

/** An expo-audio player that loads and starts at once, and emits the statuses a test gives it. */
export class MockPlayer {
  isLoaded = true;
  playing = false;
  loop = false;
  currentTime = 0;
  private readonly listeners = new Set<StatusListener>();

  /** Statuses from before `play()` that JavaScript has yet to receive, oldest first. */
  queuedStatuses: Partial<AudioStatus>[] = [];

  /** As on a phone, `playing` changes at once and each status arrives in a later task. */
  play = jest.fn(() => {
    this.playing = true;
    for (const status of [...this.queuedStatuses.splice(0), { playing: true }]) {
      setTimeout(() => this.emitStatus(status), 0);
    }
  });
  pause = jest.fn();
  remove = jest.fn();
  release = jest.fn();
  replace = jest.fn();
  seekTo = jest.fn(async () => undefined);

  addListener(_eventName: string, listener: StatusListener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status: Partial<AudioStatus>): void {
    const defaults = { timeControlStatus: "playing", duration: 30, loop: this.loop, error: null };
    for (const listener of this.listeners) listener({ ...defaults, ...status });
  }
}
