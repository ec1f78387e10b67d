/** Text limits are in characters; counts and `recordBytes` apply per item. */
export const LIMITS = {
  projectNameLength: 60,
  clientLength: 80,
  addressLength: 160,
  projectNotesLength: 500,
  businessNameLength: 60,
  businessContactLength: 80,
  titleLength: 80,
  labelLength: 80,
  noteLength: 500,
  readingCount: 500,
  shapeCount: 300,
  pointCount: 20_000,
  wallCount: 100,
  recordBytes: 1_000_000,
} as const;
