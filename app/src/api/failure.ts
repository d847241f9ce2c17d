import { ApiError, errorStatuses, type ErrorCode } from '@oddjobs/core/errors';

export const codeOf = (error: unknown): ErrorCode => (error instanceof ApiError ? error.code : 'unexpected');

/** Whether the same call may succeed later. */
export const isTemporary = (error: unknown) => errorStatuses[codeOf(error)] >= 500;
