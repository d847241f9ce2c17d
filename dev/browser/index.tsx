import '@expo/metro-runtime';
import { App } from '@oddjobs/app/src/app';
import { createClient } from '@oddjobs/core/client';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './device/browser-device';
import { Workbench } from './workbench/workbench';

/** The workbench's frame loads this same page, and is too narrow to hold another workbench. */
const WORKBENCH_WIDTH = 800;

const apiUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;
const devServer = createClient((path, request) => fetch(new URL(path, apiUrl), request));

if (innerWidth >= WORKBENCH_WIDTH) {
  registerRootComponent(() => <Workbench devServer={devServer} />);
} else {
  const device = createBrowserDevice(devServer, process.env.EXPO_PUBLIC_TILE_URL);
  registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
}
