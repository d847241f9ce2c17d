import type { Point } from '@oddjobs/core/geo';
import type { Language } from '@oddjobs/core/texts/languages';
import type { ComponentType } from 'react';
import { requiredContext } from '../required-context';

type Unsubscribe = () => void;

export type Position =
  { outcome: 'found'; point: Point } | { outcome: 'denied' | 'approximate' | 'unavailable' | 'timeout' };

/** A map fills its parent. */
export interface MapProps {
  label: string;
  /** The map moves here whenever this changes. */
  centre: Point;
  /** How much ground the shorter side shows. */
  spanMetres: number;
  pin?: Point | null;
  area?: { centre: Point; radiusMetres: number };
  /** Lets the user move the map, and place the pin by a tap or a drag. */
  onPin?: (point: Point) => void;
}

/** Changes the day of `value`, or its time of day, and keeps the other. */
export interface DateTimeInputProps {
  /** For screen readers only. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

export interface PushTap {
  title: string | null;
  body: string | null;
  requestId: string | null;
}

interface Upload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** All that the app needs from whatever it runs on. */
export interface Device {
  platform: 'android' | 'ios' | 'web';
  appVersion: string;
  now: () => Date;
  language: () => Language;
  tokenStore: {
    read: () => Promise<string | null>;
    write: (token: string) => Promise<void>;
    erase: () => Promise<void>;
  };
  /** Signing out removes whatever a feature has stored. */
  storage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
  };
  /** Tells the present state, then each change. */
  watchNetwork: (listener: (online: boolean) => void) => Unsubscribe;
  /** Asks for permission if it must, unless told not to. Never rejects. */
  locate: (options?: { ask: boolean }) => Promise<Position>;
  /** Null where there is no map, and screens then show the address. */
  Map: ComponentType<MapProps> | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  picker: {
    /** Gives whether the camera may be used. */
    askForCamera: () => Promise<boolean>;
    /** Gives none if the user backs out. Not every system keeps to `most`. */
    chooseFiles: (most: number) => Promise<{ uri: string; width: number; height: number }[]>;
    /** Gives the URI of a JPEG copy that is small enough to send. Rejects what is not a picture. */
    resize: (source: { uri: string; headers?: Record<string, string> }) => Promise<string>;
  };
  photos: {
    /** Gives the URI of a copy that outlives a restart, until it is discarded or the user signs out. */
    keep: (uri: string) => Promise<string>;
    discard: (keptUri: string) => void;
    upload: (uri: string, upload: Upload) => Promise<{ status: number; body: string }>;
  };
  /** Removes every photo and shared file that the app has written. */
  eraseFiles: () => void;
  /** Null in a build that is not set up for push. */
  push: {
    /** Once it is `refused`, only the phone's settings can change it. */
    permission: () => Promise<'granted' | 'askable' | 'refused'>;
    askPermission: (channelName: string) => Promise<void>;
    openSettings: () => Promise<void>;
    getToken: (channelName: string) => Promise<string>;
    /** Also tells of the tap that started the app. */
    watchTaps: (listener: (tap: PushTap) => void) => Unsubscribe;
    /** Pushes about this request show no banner while the app is open. */
    mute: (requestId: string) => Unsubscribe;
    /** Takes the delivered ones off the phone's list. */
    dismissAll: () => Promise<void>;
  } | null;
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Opens a page, a `upi:` link or the dialler for `tel:`. Rejects if no app takes the URL. */
  openUrl: (url: string) => Promise<void>;
  /** A fatal error ends the app only once the listener has settled. */
  watchCrashes: (listener: (error: unknown) => Promise<void>) => Unsubscribe;
}

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
