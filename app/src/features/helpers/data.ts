import { getMe } from '@oddjobs/core/api/accounts';
import {
  getHelperProfile,
  getHelperSettings,
  saveHelperAbout,
  saveHelperArea,
  saveHelperCategories,
  saveHelperPayout,
  setHelperActive,
  type HelperSettings,
} from '@oddjobs/core/api/helpers';
import { listNearbyJobs } from '@oddjobs/core/api/matching';
import { getEarnings } from '@oddjobs/core/api/money';
import type { Client } from '@oddjobs/core/client';
import type { Body } from '@oddjobs/core/endpoint';
import { useRead } from '../../api/use-read';
import { useWrite, type WriteOptions } from '../../api/use-write';

export const useHelperSettings = () => useRead(getHelperSettings);

export const useHelperProfile = (helperId: string) => useRead(getHelperProfile, { params: { helperId } });

const useSaveSetting = <Change>(
  save: (call: Client, change: Change, key: string) => Promise<HelperSettings>,
  options?: WriteOptions,
) =>
  useWrite(async ({ call, refresh, key }, change: Change) => {
    const settings = await save(call, change, key);
    await refresh.reads(getMe, getHelperProfile, listNearbyJobs, getEarnings);
    // Last, since a wizard that was resumed shows the next step as soon as this is known.
    await refresh.put(getHelperSettings, settings);
  }, options);

export const useSaveAbout = (options: WriteOptions) =>
  useSaveSetting((call, body: Body<typeof saveHelperAbout>) => call(saveHelperAbout, { body }), options);

export const useSaveCategories = (options: WriteOptions) =>
  useSaveSetting(
    (call, body: Body<typeof saveHelperCategories>) => call(saveHelperCategories, { body }),
    options,
  );

export const useSaveArea = (options: WriteOptions) =>
  useSaveSetting((call, body: Body<typeof saveHelperArea>) => call(saveHelperArea, { body }), options);

export const useSavePayout = (options: WriteOptions) =>
  useSaveSetting(
    (call, payout: Omit<Body<typeof saveHelperPayout>, 'key'>, key) =>
      call(saveHelperPayout, { body: { ...payout, key } }),
    options,
  );

export const useSetHelperActive = () =>
  useSaveSetting((call, active: boolean) => call(setHelperActive, { body: { active } }));
