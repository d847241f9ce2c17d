import { ApiError, errorStatuses, type ErrorBody } from '@oddjobs/core/errors';
import { errors } from '@oddjobs/core/texts/en/errors';
import { problems } from '@oddjobs/core/texts/en/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export function toRefusal(error: FastifyError | ApiError) {
  if (error instanceof ApiError) return error;
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') return new ApiError('storageFull');
  if (error.statusCode === 413) return new ApiError('tooLarge');
  return new ApiError(error.statusCode && error.statusCode < 500 ? 'invalidInput' : 'unexpected');
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) {
  const { code, fields } = toRefusal(error);
  const status = errorStatuses[code];
  // The request's own error means that the caller hung up while sending it.
  if (status >= 500 && error !== request.raw.errored) request.log.error({ err: error.cause ?? error }, code);

  const causes = Object.entries(fields ?? {}).map(([field, problem]) => `${field}: ${problems[problem]}`);
  void reply
    .code(status)
    .send({ code, message: causes.join('; ') || errors[code], fields } satisfies ErrorBody);
}
