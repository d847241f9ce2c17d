import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { readStoredAnswers } from '../api/stored-cache';
import type { Device } from '../device/device';
import { restoreSession } from '../session/restore-session';
import { fonts } from '../ui/fonts';

async function restore(device: Device) {
  const [session, answers] = await Promise.all([restoreSession(device), readStoredAnswers(device)]);
  return { session, answers, token: session.getState().token };
}

export type Launch = Awaited<ReturnType<typeof restore>>;

/** What the last run left behind. It is undefined, and the splash screen stays, until the fonts are in too. */
export function useLaunch(device: Device) {
  const [fontsLoaded, fontError] = useFonts(fonts);
  const [restored, setRestored] = useState<Launch>();
  const launch = fontsLoaded || fontError ? restored : undefined;

  useEffect(() => void restore(device).then(setRestored), [device]);
  useEffect(() => {
    if (launch) SplashScreen.hide();
  }, [launch]);

  return launch;
}
