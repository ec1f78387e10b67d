import {FakePeripheral} from './FakePeripheral';

interface LightOutput {
  isOn: boolean;
  /** In the family's own scale. */
  level: number;
}

export class FakeLight extends FakePeripheral {
  readonly output: LightOutput = {isOn: true, level: 75};
  /** Every level that a client has written, oldest first. */
  readonly receivedLevels: number[] = [];
  /** Applies to power and brightness writes, not to queries. */
  shouldFailNextWrite = false;

  /** Toggles the output, as the light's own button does. */
  pressPowerButton(): void {
    this.output.isOn = !this.output.isOn;
  }

  protected applyWrite(changes: Partial<LightOutput>): void {
    if (this.shouldFailNextWrite) {
      this.shouldFailNextWrite = false;
      throw new Error(`Injected write fault on ${this.id}`);
    }
    if (changes.level !== undefined) {
      this.receivedLevels.push(changes.level);
    }
    Object.assign(this.output, changes);
  }
}
