import { ApiError, errorStatuses, type ErrorCode } from '@oddjobs/core/errors';

export const codeOf = (error: unknown): ErrorCode => (error instanceof ApiError ? error.code : 'unexpected');

/** Whether the server failed or could not be reached, so that another try may succeed at once. */
export const isOutage = (error: unknown) => errorStatuses[codeOf(error)] >= 500;

/** Whether the same call may succeed later. */
export const isTemporary = (error: unknown) => isOutage(error) || codeOf(error) === 'tooManyTries';
