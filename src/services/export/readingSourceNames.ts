import type {ReadingSource} from '../../domain/length/measuredLength';

export const READING_SOURCE_NAMES: Record<ReadingSource, string> = {
  laser: 'Laser',
  manual: 'Typed',
};
