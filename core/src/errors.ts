import type { en } from './texts/en';

/** Why one field's value was refused. */
export type FieldProblem = keyof typeof en.problems;

/** Why a call was refused. The app words both kinds of code in the user's language. */
export type ErrorCode = keyof typeof en.errors;

export const errorStatuses = {
  invalidInput: 400,
  notAPhoto: 400,
  signInRequired: 401,
  paymentRefused: 402,
  notAllowed: 403,
  accountSuspended: 403,
  notFound: 404,
  outsideIndia: 404,
  wrongState: 409,
  keyReused: 409,
  earlierStepMissing: 409,
  tooManyOpenRequests: 409,
  tooManyOffers: 409,
  jobUnavailable: 409,
  threadClosed: 409,
  offerGone: 409,
  notAtJob: 409,
  pinTooFar: 409,
  proposalGone: 409,
  alreadyDisputed: 409,
  alreadyTipped: 409,
  alreadyReviewed: 409,
  reviewLocked: 409,
  hasLiveJobs: 409,
  paymentsUnavailable: 409,
  tooLarge: 413,
  photoTooLarge: 413,
  tooManyTries: 429,
  unexpected: 500,
  unavailable: 503,
  paymentTimedOut: 504,
  storageFull: 507,
} satisfies Record<ErrorCode, number>;

/** Problems by the field's path in the input, such as `email` or `details.ifsc`. */
export type FieldProblems = Record<string, FieldProblem>;

export interface ErrorBody {
  code: ErrorCode;
  /** In English, for people who call the API by hand. */
  message: string;
  fields?: FieldProblems;
}

/** A refusal that the server throws and its clients throw again. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields?: FieldProblems;

  constructor(code: ErrorCode, fields?: FieldProblems) {
    super(fields ? `${code} ${JSON.stringify(fields)}` : code);
    this.code = code;
    this.fields = fields;
  }
}

export function refuse(code: ErrorCode): never {
  throw new ApiError(code);
}

export function refuseField(field: string, problem: FieldProblem): never {
  throw new ApiError('invalidInput', { [field]: problem });
}
