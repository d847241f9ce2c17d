import { durationsMs } from '@oddjobs/core/limits';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { SWRConfiguration } from 'swr';
import { showToast } from '../ui/toast';
import { codeOf, isTemporary } from './failure';
import { useRefresh } from './use-refresh';

/** SWR's `onErrorRetry`: one toast when a read starts to fail, and quiet tries after that. */
export function useReadRetries() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  return useCallback<Required<SWRConfiguration>['onErrorRetry']>(
    (error, _key, _config, readAgain, { retryCount }) => {
      if (!isTemporary(error)) return;
      if (retryCount === 1) showToast.error(t(`errors.${codeOf(error)}`), refresh.everything);
      setTimeout(() => void readAgain({ retryCount, dedupe: true }), durationsMs.poll);
    },
    [t, refresh],
  );
}
