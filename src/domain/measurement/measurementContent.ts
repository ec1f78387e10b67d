import type {MeasuredLength} from '../length/measuredLength';

export interface Reading extends MeasuredLength {
  id: string;
  label: string | null;
}

export interface MeasurementContent {
  type: 'measurement';
  /** In the order taken. */
  readings: Reading[];
}

export const EMPTY_MEASUREMENT_CONTENT: MeasurementContent = {type: 'measurement', readings: []};

export function appendReading(content: MeasurementContent, reading: Reading): MeasurementContent {
  return {...content, readings: [...content.readings, reading]};
}

export function updateReading(
  content: MeasurementContent,
  readingId: string,
  changes: Partial<Omit<Reading, 'id'>>,
): MeasurementContent {
  return {
    ...content,
    readings: content.readings.map(reading =>
      reading.id === readingId ? {...reading, ...changes} : reading,
    ),
  };
}

export function deleteReading(content: MeasurementContent, readingId: string): MeasurementContent {
  return {...content, readings: content.readings.filter(reading => reading.id !== readingId)};
}
