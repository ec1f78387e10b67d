import {clampNumber} from '../../../utils/clampNumber';
import {waitForDelay} from '../abortableTimers';
import type {LightCommands} from '../DeviceDriver';

const WRITE_INTERVAL_MS = 100;
// The first reply can belong to a keep-alive query that was sent before the write.
const MAX_QUERY_COUNT = 3;

/** Coalesces a burst of requests into one write per interval, always ending with the last request. */
export class LightWriter {
  /** 0 means off. */
  private requestedPct = 0;
  private burst: Promise<void> | null = null;

  constructor(
    private readonly commands: LightCommands,
    private readonly getReportedPct: () => number | null,
    private readonly signal: AbortSignal,
  ) {}

  /** All calls of one burst share its promise. */
  setLight(on: boolean, brightness: number): Promise<void> {
    this.requestedPct = on ? clampNumber(Math.round(brightness), 0, 100) : 0;
    this.burst ??= this.runBurst();
    return this.burst;
  }

  private async runBurst(): Promise<void> {
    let writtenPct: number | null = null;
    try {
      while (writtenPct !== this.requestedPct) {
        writtenPct = await this.writeRequest(writtenPct);
        await this.confirmLevel(writtenPct);
      }
    } finally {
      this.burst = null;
    }
  }

  /** Returns the level written, or null if the write failed but a newer request has replaced it. */
  private async writeRequest(previousPct: number | null): Promise<number | null> {
    const levelPct = this.requestedPct;
    const isOn = levelPct > 0;
    const wasOn = previousPct === null ? null : previousPct > 0;
    try {
      if (isOn !== wasOn) {
        await this.commands.writePower(isOn);
      }
      if (isOn) {
        await this.commands.writeBrightness(levelPct);
      }
      return levelPct;
    } catch (error) {
      if (levelPct === this.requestedPct) {
        throw error;
      }
      return null;
    }
  }

  /**
   * Returns once the light reports `levelPct` or a newer request replaces it. A completed write
   * proves nothing: it may be unacknowledged, and an unpaired Hue ignores it.
   */
  private async confirmLevel(levelPct: number | null): Promise<void> {
    for (let queryIndex = 0; queryIndex < MAX_QUERY_COUNT; queryIndex += 1) {
      await waitForDelay(WRITE_INTERVAL_MS, this.signal);
      if (levelPct !== this.requestedPct) {
        return;
      }
      await this.commands.queryState();
      if (levelPct !== this.requestedPct || levelPct === this.getReportedPct()) {
        return;
      }
    }
    throw new Error(`Light reported ${this.getReportedPct()}%; expected ${levelPct}%`);
  }
}
