import { errorStatuses } from '@oddjobs/core/errors';
import { errors } from '@oddjobs/core/texts/en/errors';
import { problems } from '@oddjobs/core/texts/en/problems';
import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { toRefusal } from '../platform/http/errors';

/** A refusal in words, since the back office has one language and no app to word a code. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly status = 409,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

const wording = {
  ...errors,
  hasLiveJobs: 'Settle their booked jobs first',
  wrongState: 'This has changed since you opened the page, so nothing was done',
};

export const fieldRefusal = (fields: Record<string, string>) =>
  new Refusal(Object.values(fields).join('. '), 400, fields);

/** Words whatever was thrown, and logs it if the fault is ours. */
export function explain(error: unknown, log: FastifyBaseLogger) {
  if (error instanceof Refusal) return error;
  const { code, fields } = toRefusal(error as FastifyError);
  if (errorStatuses[code] >= 500) log.error({ err: error }, code);
  if (!fields) return new Refusal(wording[code], errorStatuses[code]);
  return fieldRefusal(
    Object.fromEntries(Object.entries(fields).map(([field, problem]) => [field, problems[problem]])),
  );
}
