import type { Clock } from '../../../app/src/services/device-services';

interface PendingTimeout {
  dueTimestamp: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  timeZone = 'UTC';
  private timestamp = 0;
  private readonly timeouts = new Set<PendingTimeout>();

  getNow(): Date {
    return new Date(this.timestamp);
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  scheduleTimeout(callback: () => void, delayMs: number): () => void {
    const timeout = { dueTimestamp: this.timestamp + delayMs, callback };
    this.timeouts.add(timeout);
    if (delayMs <= 0) void Promise.resolve().then(() => this.advanceBy(0));
    return () => void this.timeouts.delete(timeout);
  }

  /** Moves forward as in a running app: each timeout fires at its own time. */
  advanceBy(durationMs: number): void {
    const endTimestamp = this.timestamp + durationMs;
    for (;;) {
      const [next] = [...this.timeouts].sort((first, second) => first.dueTimestamp - second.dueTimestamp);
      if (next === undefined || next.dueTimestamp > endTimestamp) break;
      this.timeouts.delete(next);
      this.timestamp = Math.max(this.timestamp, next.dueTimestamp);
      next.callback();
    }
    this.timestamp = endTimestamp;
  }

  /** Jumps as in a suspended app: no timeout fires. */
  setNow(now: Date | string): void {
    this.timestamp = new Date(now).getTime();
  }
}
