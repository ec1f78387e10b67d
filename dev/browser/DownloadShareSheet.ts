import type {ShareSheet} from '../../src/services/AppServices';
import type {FaultInjector} from './FaultInjector';

/** Downloads each file. Expects the URIs of IndexedDbFileSystem.writeCacheFile. */
export class DownloadShareSheet implements ShareSheet {
  constructor(private readonly faults: FaultInjector) {}

  async shareFiles(uris: string[]): Promise<void> {
    this.faults.throwIfArmed('export');
    for (const uri of uris) {
      const [href, encodedFileName] = uri.split('#');
      Object.assign(document.createElement('a'), {
        href,
        download: decodeURIComponent(encodedFileName),
      }).click();
    }
  }
}
