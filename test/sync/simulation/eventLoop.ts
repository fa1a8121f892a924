/** A seeded random source (mulberry32). */
export class Random {
  constructor(private state: number) {}

  /** Returns a number from 0 up to but excluding 1. */
  nextFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  nextIndex(length: number): number {
    return Math.floor(this.nextFraction() * length);
  }

  pickItem<T>(items: readonly T[]): T | undefined {
    return items[this.nextIndex(items.length)];
  }
}

/** Holds the simulation's unfinished I/O and completes it in random order. */
export class EventLoop {
  private readonly tasks: (() => void)[] = [];

  constructor(private readonly random: Random) {}

  addTask(task: () => void): void {
    this.tasks.push(task);
  }

  /** Runs one task and the promise callbacks that it triggers. Returns false if there was none. */
  async runRandomTask(): Promise<boolean> {
    const [task] = this.tasks.splice(this.random.nextIndex(this.tasks.length), 1);
    task?.();
    await new Promise(setImmediate);
    return task !== undefined || this.tasks.length > 0;
  }

  async runUntilIdle(): Promise<void> {
    while (await this.runRandomTask());
  }
}
