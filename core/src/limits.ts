export interface Range {
  min: number;
  max: number;
}

/** Lengths of text, in Unicode code points. */
export const lengths = {
  name: { min: 1, max: 100 },
  email: { min: 1, max: 254 },
  password: { min: 8, max: 128 },
  bio: { min: 1, max: 500 },
  title: { min: 5, max: 80 },
  description: { min: 10, max: 1000 },
  address: { min: 1, max: 300 },
  offerNote: { min: 0, max: 500 },
  message: { min: 0, max: 2000 },
  comment: { min: 0, max: 1000 },
  reason: { min: 5, max: 1000 },
  placeQuery: { min: 1, max: 300 },
} as const satisfies Record<string, Range>;

export const limits = {
  pricePaise: { min: 100_00, max: 1_00_000_00 },
  feePercent: 10,
  tipPresetPercents: [10, 15, 20],
  adultYears: 18,
  resetCodeDigits: 8,
  resetCodeTries: 5,
  doorCodeDigits: 4,
  radiusKm: { min: 1, max: 25 },
  stars: { min: 1, max: 5 },
  requestPhotos: { min: 1, max: 4 },
  arrivalMetres: 500,
  pinCorrectionMetres: 5000,
  rankedMatches: 5,
  volunteers: 5,
  bookedJobsPerHelper: 3,
  openRequestsPerCustomer: 50,
  offersPerMatch: 30,
  nearbyJobs: 30,
  photoEdgePixels: 1600,
  thumbnailEdgePixels: 320,
  photoBytes: 30 * 1024 * 1024,
  /** Cameras sold as "50 megapixels" write up to 8192 × 6144. */
  photoPixels: 8192 * 6144,
  /** For the rare encodings that take much more memory to decode. */
  bulkyPhotoPixels: 4096 * 4096,
  pageSize: { default: 20, max: 100 },
  bodyBytes: 64 * 1024,
  socketFrameBytes: 1024,
} as const;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const durationsMs = {
  session: 180 * DAY,
  resetCode: 15 * MINUTE,
  unusedUpload: 7 * DAY,
  matchingSpinner: 10_000,
  poll: 15_000,
  rematch: 30 * MINUTE,
  beforeNearby: 30 * MINUTE,
  unmatchedRequest: 24 * HOUR,
  matchedRequest: 7 * DAY,
  furthestPlan: 365 * DAY,
  offer: 48 * HOUR,
  startReminder: HOUR,
  completeReminder: 24 * HOUR,
  autoComplete: 72 * HOUR,
  stuckAfterItsTime: 24 * HOUR,
  stuckAfterBooking: 7 * DAY,
  reviewEdit: 7 * DAY,
} as const;
