import { logFailure } from './logFailure';

/** A scrub holds up every call, so deletions that come close together share one. */
const GATHERING_MS = 30_000;

/** Scrubs the database's files soon after a deletion. */
export class Scrubber {
  private timer?: NodeJS.Timeout;
  private running: Promise<void> = Promise.resolve();

  constructor(private readonly scrub: () => Promise<void>) {}

  request(): void {
    this.timer ??= setTimeout(() => void this.finish(), GATHERING_MS);
  }

  /** Runs a scrub that is due at once, and waits for it. */
  finish(): Promise<void> {
    if (this.timer) this.running = this.running.then(this.scrub).catch(logFailure);
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.running;
  }
}
