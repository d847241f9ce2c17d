import './src/device/crypto';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/app';
import { phone } from './src/device/phone';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then build the app again.");

void preventAutoHideAsync();
registerRootComponent(() => <App device={phone} apiUrl={apiUrl} />);
