import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiProvider } from './api/api-provider';
import { DeviceContext, type Device } from './device/device';
import { OnlineProvider } from './device/online';
import { UnsentProvider } from './features/chat/unsent-provider';
import { Navigator } from './navigation/navigator';
import { CrashBoundary } from './root/crash-boundary';
import { WithOfflineBanner } from './root/offline-banner';
import { Translations } from './root/translations';
import { useLaunch, type Launch } from './root/use-launch';
import { SessionContext, useSession } from './session/session';
import { ToastHost } from './ui/toast';

/** Starts afresh whenever someone signs in or out. */
function SessionScreens({ apiUrl, launch }: { apiUrl: string; launch: Launch }) {
  const token = useSession((session) => session.token);
  return (
    <ApiProvider
      key={token}
      apiUrl={apiUrl}
      token={token}
      storedAnswers={token && token === launch.token ? launch.answers : undefined}
    >
      <WithOfflineBanner>
        <UnsentProvider>
          <Navigator />
        </UnsentProvider>
      </WithOfflineBanner>
    </ApiProvider>
  );
}

export function App({ device, apiUrl }: { device: Device; apiUrl: string }) {
  const launch = useLaunch(device);
  if (!launch) return null;
  const baseUrl = apiUrl.replace(/\/$/, '');

  return (
    <DeviceContext value={device}>
      <SessionContext value={launch.session}>
        <Translations>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <CrashBoundary apiUrl={baseUrl}>
              <OnlineProvider>
                <SessionScreens apiUrl={baseUrl} launch={launch} />
                <ToastHost />
              </OnlineProvider>
            </CrashBoundary>
          </SafeAreaProvider>
        </Translations>
      </SessionContext>
    </DeviceContext>
  );
}
