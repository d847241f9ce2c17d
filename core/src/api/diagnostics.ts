import * as z from 'zod';
import { endpoint } from '../endpoint';

/** A function's name and its place in the bundle. The pattern leaves no room for anything a user typed. */
export const STACK_FRAME = /^[\w$.<>]{1,100}:\d{1,9}:\d{1,9}$/;

export const MOST_STACK_FRAMES = 30;

export const reportCrash = endpoint({
  method: 'POST',
  path: '/crash-reports',
  summary: "Report a crash, linked to no user. An error's message may hold typed text, so it has no field",
  public: true,
  body: z.object({
    errorName: z.string().regex(/^\w{1,60}$/),
    frames: z.array(z.string().regex(STACK_FRAME)).max(MOST_STACK_FRAMES),
    platform: z.enum(['android', 'ios', 'web']),
    appVersion: z.string().regex(/^[\w.+-]{1,30}$/),
  }),
});
