import pLimit from 'p-limit';
import type { Context } from '../../context';

const AT_ONCE = 3;
/** Other timers wait their turn in the sweep, so a slow provider gets this long and the rest wait a minute. */
const BUDGET_MS = 10_000;

export async function askProviderAbout<Item extends { id: string }>(
  { log }: Context,
  items: Item[],
  ask: (item: Item) => Promise<unknown>,
) {
  const budget = AbortSignal.timeout(BUDGET_MS);
  await pLimit(AT_ONCE).map(items, async (item) => {
    if (budget.aborted) return;
    await ask(item).catch((err: unknown) =>
      log.warn({ err, id: item.id }, 'The payment provider will be asked again'),
    );
  });
}
