import pg from 'pg';
import type { Logger } from 'pino';

/** Libraries hang rows, recipients and tokens on their errors, so only these fields are logged. */
const SAFE_FIELDS = new Set(['code', 'constraint', 'table', 'column', 'routine', 'statusCode']);

const EMAIL_OR_PUSH_TOKEN = /[^\s<@]+@[^\s>]+|Expo\w*PushToken\[.*?\]/g;

function safeMessage(error: Error) {
  // PostgreSQL's data exceptions and JSON's syntax errors quote the value that they refused.
  const quotesInput =
    error instanceof pg.DatabaseError ? error.code?.startsWith('22') : error instanceof SyntaxError;
  const message = quotesInput ? error.message.replace(/".*"/s, '[hidden]') : error.message;
  return message.replace(EMAIL_OR_PUSH_TOKEN, '[hidden]');
}

function describe(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: safeMessage(error),
    ...Object.fromEntries(Object.entries(error).filter(([field]) => SAFE_FIELDS.has(field))),
    stack: error.stack?.match(/^ {4}at .+/gm)?.join('\n'),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

/** A log whose `err` says what failed and where, but not whose data it was about. */
export const withSafeErrors = (log: Logger) => log.child({}, { serializers: { err: describe } });
