import NetInfo from '@react-native-community/netinfo';
import type { Device } from './device';

// Left on, NetInfo calls a Google server every minute. Our own calls show whether ours can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork: Device['watchNetwork'] = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
