import { useCallback, useEffect, type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { sendCrashReport } from '../api/crash-report';
import { useDevice } from '../device/device';
import { Logo } from '../ui/art/logo';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('shell.crash.restart')} onPress={resetErrorBoundary} />}>
      <Stack grow gap="md" align="center" justify="center">
        <Logo size={64} />
        <Text heading={1} variant="title" align="center">
          {t('shell.crash.title')}
        </Text>
        <Text tone="inkSoft" align="center">
          {t('shell.crash.message')}
        </Text>
      </Stack>
    </Screen>
  );
}

/** Reports every uncaught error, and offers a way on after one that broke a screen. */
export function CrashBoundary({ apiUrl, children }: PropsWithChildren<{ apiUrl: string }>) {
  const device = useDevice();
  const report = useCallback((error: unknown) => sendCrashReport(apiUrl, device, error), [apiUrl, device]);
  useEffect(() => device.watchCrashes(report), [device, report]);
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={report}>
      {children}
    </ErrorBoundary>
  );
}
