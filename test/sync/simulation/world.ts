import { InMemoryServer } from "../inMemoryServer";
import { EventLoop, Random } from "./eventLoop";

export const DAY_MS = 24 * 60 * 60 * 1000;
const FAULT_PROBABILITY = 0.08;

/** What the simulated devices share: the time, the server, the network and the random source. */
export class World {
  readonly random: Random;
  readonly eventLoop: EventLoop;
  readonly server = new InMemoryServer({ clock: { now: () => this.time }, pageSize: 2 });
  /** Requests that the network will deliver a second time. */
  readonly duplicateRequests: (() => void)[] = [];
  time = Date.UTC(2026, 0, 1);
  hasFaults = true;
  private idCount = 0;

  constructor(seed: number) {
    this.random = new Random(seed);
    this.eventLoop = new EventLoop(this.random);
  }

  createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, "0")}`;
  }

  drawFault(): boolean {
    return this.hasFaults && this.random.nextBoolean(FAULT_PROBABILITY);
  }
}
