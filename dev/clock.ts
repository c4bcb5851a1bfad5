import type { Clock } from '@chalkline/server/time';

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  private epochMs: number;

  constructor(isoInstant: string) {
    this.epochMs = Date.parse(isoInstant);
  }

  now(): number {
    return this.epochMs;
  }

  setTime(isoInstant: string): void {
    this.epochMs = Date.parse(isoInstant);
  }

  advanceBy(durationMs: number): void {
    this.epochMs += durationMs;
  }
}
