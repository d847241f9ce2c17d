import { reversePlace } from '@oddjobs/core/api/places';
import type { Cache, State } from 'swr';
import type { Device } from '../device/device';
import { isKeyOf } from './keys';

const STORAGE_KEY = 'answers';
const SAVE_DELAY_MS = 1000;

/** Android cannot read back a stored value over 2 MB, and a Hindi character takes three bytes. */
export const MOST_STORED_CHARACTERS = 500_000;

/** Each move of a pin is a read, and these would crowd out the jobs. */
const neverStored = [reversePlace];

export type Entries = Map<string, State<unknown>>;

type Store = Pick<Device, 'storage' | 'appVersion'>;

interface Stored {
  appVersion: string;
  answers: [key: string, State<unknown>][];
}

function latestThatFit(entries: Entries) {
  const kept: Stored['answers'] = [];
  let room = MOST_STORED_CHARACTERS;
  for (const [key, { data }] of [...entries].reverse()) {
    if (data === undefined || isKeyOf(neverStored, key)) continue;
    const size = JSON.stringify([key, { data }]).length;
    if (size > room) continue;
    room -= size;
    kept.unshift([key, { data }]);
  }
  return kept;
}

export async function readStoredAnswers({ storage, appVersion }: Store): Promise<Entries> {
  const stored = await storage
    .getItem(STORAGE_KEY)
    .then((json) => JSON.parse(json ?? 'null') as Stored | null)
    .catch(() => null);
  // Another version of the app may have stored other shapes.
  return new Map(stored?.appVersion === appVersion ? stored.answers : []);
}

/**
 * A cache for SWR that writes itself to storage for as long as its session lasts.
 * What does not fit there leaves memory too, unless a screen is showing it.
 */
export function createStoredCache(
  { storage, appVersion }: Store,
  entries: Entries,
  isSignedIn: () => boolean,
) {
  let pendingSave: ReturnType<typeof setTimeout> | undefined;
  const shownKeys: string[] = [];

  function forgetAllBut(kept: Entries) {
    for (const key of entries.keys()) {
      // The keys of a list's pages contain the list's own.
      if (!kept.has(key) && !shownKeys.some((shown) => key.includes(shown))) entries.delete(key);
    }
  }

  /** Keeps a read in memory until the returned function is called. */
  function hold(key: string) {
    shownKeys.push(key);
    return () => void shownKeys.splice(shownKeys.indexOf(key), 1);
  }

  function save() {
    if (pendingSave === undefined) return;
    clearTimeout(pendingSave);
    pendingSave = undefined;
    const stored: Stored = { appVersion, answers: latestThatFit(entries) };
    forgetAllBut(new Map(stored.answers));
    // On a full disk the app still works, from the server.
    if (isSignedIn()) storage.setItem(STORAGE_KEY, JSON.stringify(stored)).catch(() => undefined);
  }

  const cache: Cache<unknown> = {
    keys: () => entries.keys(),
    get: (key) => entries.get(key),
    delete: (key) => void entries.delete(key),
    set(key, state) {
      if (state.data !== entries.get(key)?.data) pendingSave ??= setTimeout(save, SAVE_DELAY_MS);
      entries.delete(key);
      entries.set(key, state);
    },
  };
  return { ...cache, save, hold };
}
