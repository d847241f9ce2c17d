import { MOST_STACK_FRAMES, reportCrash, STACK_FRAME } from '@oddjobs/core/api/diagnostics';
import { createClient } from '@oddjobs/core/client';
import type { Device } from '../device/device';

/** A crashed app stands frozen while its report is on the way. */
const TIMEOUT_MS = 2000;

/** As Hermes and V8 write it: a function's name if it has one, a file, then line and column. */
const STACK_LINE = /^\s+at (?:async |new )?(?:(\S+) \()?.*?(:\d+:\d+)\)?$/gm;

/** What kind of error it was, and where. The message is cut out first, since it may hold typed text. */
export function describeCrash(error: unknown) {
  if (!(error instanceof Error)) return { errorName: 'NotAnError', frames: [] };
  const stack = (error.stack ?? '').replace(error.message, '');
  const frames = Array.from(
    stack.matchAll(STACK_LINE),
    ([, name = '<anonymous>', place = '']) => name + place,
  ).filter((frame) => STACK_FRAME.test(frame));
  return {
    errorName: reportCrash.body.shape.errorName.catch('Error').parse(error.name),
    frames: frames.slice(0, MOST_STACK_FRAMES),
  };
}

/** Goes with no token, so that the server cannot link it to a user. Never rejects. */
export async function sendCrashReport(apiUrl: string, { platform, appVersion }: Device, error: unknown) {
  const call = createClient((path, request) =>
    fetch(apiUrl + path, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) }),
  );
  await call(reportCrash, { body: { ...describeCrash(error), platform, appVersion } }).catch(() => undefined);
}
