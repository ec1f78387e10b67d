export type FaultKind = 'write' | 'export';

/** Makes the next operation of a given kind fail, once. */
export class FaultInjector {
  readonly armedFaults = new Set<FaultKind>();

  throwIfArmed(kind: FaultKind): void {
    if (this.armedFaults.delete(kind)) {
      throw new Error(`Injected ${kind} fault`);
    }
  }
}
