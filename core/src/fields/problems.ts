import * as z from 'zod';
import type { FieldProblem, FieldProblems } from '../errors';
import { problems } from '../texts/en/problems';

/** Our schemas' messages are codes. This keeps a mistyped one from compiling. */
export const problem = (code: FieldProblem) => ({ error: code, abort: true });

/** Ends a transform with a problem. */
export function reject(context: z.RefinementCtx, code: FieldProblem) {
  context.addIssue({ code: 'custom', message: code });
  return z.NEVER;
}

/** The code for a schema's message. zod's own messages, such as for a wrong type, become `invalid`. */
export const problemOf = (message: string | undefined) =>
  message !== undefined && Object.hasOwn(problems, message) ? (message as FieldProblem) : 'invalid';

/** The first problem of each field. */
export function fieldProblems(error: z.ZodError) {
  const found: FieldProblems = {};
  for (const { path, message } of error.issues) found[path.join('.') || 'body'] ??= problemOf(message);
  return found;
}
