import type { CancelTimeout, Clock } from '../../src/services/clock';

interface Timeout {
  deadlineMs: number;
  callback: () => void;
}

/** A clock that moves only when a test or a benchmark advances it. */
export class FakeClock implements Clock {
  /** Returns how late the next timeout fires. Replace it to simulate timer jitter. */
  getLatencyMs: () => number = () => 0;

  private monotonicMs = 0;
  private readonly timeouts = new Set<Timeout>();

  constructor(private epochOffsetMs: number = new Date(2027, 0, 10, 9).getTime()) {}

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getEpochMs(): number {
    return Math.round(this.epochOffsetMs + this.monotonicMs);
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const deadlineMs = this.monotonicMs + Math.max(0, delayMs) + this.getLatencyMs();
    const timeout = { deadlineMs, callback };
    this.timeouts.add(timeout);
    return () => this.timeouts.delete(timeout);
  }

  /** Fires the timeouts in deadline order, and lets pending promises settle between them. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    await flushPromises();
    for (let next = this.findDueTimeout(endMs); next; next = this.findDueTimeout(endMs)) {
      this.timeouts.delete(next);
      this.monotonicMs = Math.max(this.monotonicMs, next.deadlineMs);
      next.callback();
      await flushPromises();
    }
    this.monotonicMs = endMs;
  }

  /** Simulates a frozen process: time passes, then the overdue timeouts fire late. */
  async suspendProcess(durationMs: number): Promise<void> {
    this.monotonicMs += durationMs;
    await this.advanceTime(0);
  }

  /** Simulates a change to the system clock. */
  shiftEpoch(offsetMs: number): void {
    this.epochOffsetMs += offsetMs;
  }

  private findDueTimeout(endMs: number): Timeout | undefined {
    let earliest: Timeout | undefined;
    for (const timeout of this.timeouts) {
      if (!earliest || timeout.deadlineMs < earliest.deadlineMs) earliest = timeout;
    }
    return earliest && earliest.deadlineMs <= endMs ? earliest : undefined;
  }
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
