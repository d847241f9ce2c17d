import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

const RESTART_MS = 500;

/** Starts `work` again whenever it ends. The function that this gives asks it to stop, and waits. */
export function keepRunning(name: string, log: Logger, work: (stopping: AbortSignal) => Promise<void>) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat() {
    while (!signal.aborted) {
      await work(signal).catch((err: unknown) => log.warn({ err }, `${name} failed, and will start again`));
      await sleep(RESTART_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const running = repeat();
  return () => {
    stopping.abort();
    return running;
  };
}
