import type {LightState} from '../../../domain/device';
import {clampNumber} from '../../../utils/clampNumber';
import {waitForDelay} from '../abortableTimers';
import type {LightCommands} from '../DeviceDriver';

const WRITE_INTERVAL_MS = 100;

/** Coalesces a burst of requests into one write per interval, always ending with the last request. */
export class LightWriter {
  /** 0 means off. */
  private requestedPct = 0;
  private burst: Promise<void> | null = null;

  constructor(
    private readonly commands: LightCommands,
    private readonly getReportedState: () => LightState | null,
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
        await waitForDelay(WRITE_INTERVAL_MS, this.signal);
        if (writtenPct === this.requestedPct) {
          await this.commands.queryState();
        }
      }
      this.verifyReportedState();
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

  // A completed write proves nothing: it may be unacknowledged, and an unpaired Hue ignores it.
  private verifyReportedState(): void {
    const state = this.getReportedState();
    const reportedPct = state?.on ? state.brightness : 0;
    if (reportedPct !== this.requestedPct) {
      throw new Error(`Light reported ${reportedPct}%; expected ${this.requestedPct}%`);
    }
  }
}
