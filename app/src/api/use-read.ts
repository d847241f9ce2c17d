import type { InputArgument } from '@oddjobs/core/client';
import type { Answer, Endpoint, Input } from '@oddjobs/core/endpoint';
import { useEffect, useMemo } from 'react';
import useSWR, { type SWRConfiguration, type SWRResponse } from 'swr';
import useSWRInfinite from 'swr/infinite';
import type * as z from 'zod';
import { requiredContext } from '../required-context';
import { useApi } from './connection';
import { codeOf, isTemporary } from './failure';
import { keyOf } from './keys';

type Options = Pick<SWRConfiguration, 'refreshInterval'>;

type Arguments<E extends Endpoint> = keyof Input<E> extends never
  ? [input?: null, options?: Options]
  : [input: Input<E> | null, options?: Options];

const [HoldContext, useHold] = requiredContext<(key: string) => () => void>('Hold');

export { HoldContext };

/** A read's key, which the cache holds on to for as long as the caller is mounted. */
function useHeldKey(endpoint: Endpoint, input: object | null | undefined) {
  const hold = useHold();
  const key = input === null ? null : keyOf(endpoint, input);
  useEffect(() => (key ? hold(key) : undefined), [hold, key]);
  return key;
}

/** An earlier answer outlasts a failure to reach the server, but not a refusal. */
function outcomeOf<Data>(read: Pick<SWRResponse<Data, unknown>, 'data' | 'error'>) {
  const data = read.error && !isTemporary(read.error) ? undefined : read.data;
  const error = data === undefined && read.error ? codeOf(read.error) : undefined;
  return { data, error };
}

/**
 * Reads an endpoint: from the cache at once, then from the server. A null input reads nothing.
 * At most one of `data` and `error` is set.
 */
export function useRead<E extends Endpoint>(endpoint: E, ...[input, options]: Arguments<E>) {
  const { call } = useApi();
  const read = useSWR<Answer<E>, unknown>(
    useHeldKey(endpoint, input),
    () => call(endpoint, ...([input] as InputArgument<E>)),
    options,
  );
  const refresh = () => read.mutate();
  return { ...outcomeOf(read), refresh };
}

interface Page<Item = { id: string }> {
  items: Item[];
  nextCursor: string | null;
}

type PagedEndpoint = Endpoint & { response: z.ZodType<unknown, Page> };

type ItemOf<E extends Endpoint> = Answer<E> extends Page<infer Item> ? Item : never;

/** Reads a list page by page. `firstPage` has whatever the answer holds besides its items. */
export function usePagedRead<E extends PagedEndpoint>(
  endpoint: E,
  input: (Input<E> & { query: object }) | null,
) {
  type ThisPage = Answer<E> & Page<ItemOf<E>>;
  const { call } = useApi();
  const key = useHeldKey(endpoint, input);
  const read = useSWRInfinite<ThisPage, unknown>(
    (_, previous: ThisPage | null) =>
      key && previous?.nextCursor !== null ? [key, previous?.nextCursor] : null,
    ([, cursor]: [string, string?]) => {
      const pageInput: unknown = { ...input, query: { ...input?.query, cursor } };
      return call(endpoint, ...([pageInput] as InputArgument<E>)) as Promise<ThisPage>;
    },
    { revalidateAll: true },
  );
  const pages = outcomeOf(read).data;
  const pageCount = pages?.length ?? 0;
  const hasMore = Boolean(pages?.at(-1)?.nextCursor);
  const loadingMore = read.isValidating && hasMore && read.size > pageCount;

  return {
    error: read.error ? codeOf(read.error) : undefined,
    items: useMemo(() => pages?.flatMap((page): ItemOf<E>[] => page.items), [pages]),
    firstPage: pages?.[0],
    hasMore,
    loadingMore,
    loadMore: () => {
      if (hasMore && !loadingMore) void read.setSize(pageCount + 1);
    },
    refresh: () => read.mutate(),
  };
}
