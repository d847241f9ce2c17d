import type { Device } from '@oddjobs/app/src/device/device';
import { language } from '@oddjobs/app/src/device/language';
import { locate } from '@oddjobs/app/src/device/location';
import { watchNetwork } from '@oddjobs/app/src/device/network';
import type { Client } from '@oddjobs/core/client';
import { tabSettings } from '../tab-settings';
import { DateTimeInput } from './date-time-input';
import { GridMap } from './grid-map';
import { photos } from './photos';
import { picker } from './picker';
import { positionFromJob } from './position';
import { push } from './push';
import { openUrl, shareFile, shareText } from './sharing';
import { storage, tokenStore } from './storage';

const watchCrashes: Device['watchCrashes'] = (listener) => {
  const tell = (event: ErrorEvent) => void listener(event.error);
  addEventListener('error', tell);
  return () => removeEventListener('error', tell);
};

/** The phone's own parts where they work in a browser, and stand-ins for the rest. */
export const createBrowserDevice = (devServer: Client, tileUrl: string | undefined): Device => ({
  platform: 'web',
  appVersion: 'dev',
  now: () => new Date(Date.now() + tabSettings.clockOffsetMs()),
  language,
  tokenStore,
  storage,
  watchNetwork,
  locate(options) {
    const choice = tabSettings.position() ?? 'browser';
    return choice === 'browser' ? locate(options) : positionFromJob(devServer, choice === 'away' ? 2000 : 0);
  },
  Map: tabSettings.hasMap() ? (props) => <GridMap {...props} tileUrl={tileUrl} /> : null,
  DateTimeInput,
  picker,
  photos,
  eraseFiles: () => undefined,
  push,
  shareFile,
  shareText,
  openUrl,
  watchCrashes,
});
