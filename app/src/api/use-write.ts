import { ApiError, errorStatuses } from '@oddjobs/core/errors';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../device/online';
import { hideErrorToast, showToast } from '../ui/toast';
import { useApi, type Api } from './connection';
import { isOutage } from './failure';
import { useRefresh } from './use-refresh';

export interface Tools extends Pick<Api, 'call' | 'upload'> {
  refresh: ReturnType<typeof useRefresh>;
  /** The idempotency key: the same for as long as the same input is tried again. */
  key: string;
}

export interface WriteOptions<Result = unknown> {
  /** Runs on success, also when that comes from the toast's Retry. */
  onDone?: (result: Result) => void;
  /** Navigates after that, unless the user has left: it would then act on whichever screen they are on. */
  goOn?: (result: Result) => void;
  /** Return true if the screen shows this error itself, and there is then no toast. */
  onError?: (error: ApiError) => boolean;
}

/** Runs a write, one at a time. `run` never rejects: a failure becomes a toast, with Retry if that may help. */
export function useWrite<Result, Input extends unknown[]>(
  perform: (tools: Tools, ...input: Input) => Promise<Result>,
  { onDone, goOn, onError }: WriteOptions<Result> = {},
) {
  const { t } = useTranslation();
  const { call, upload } = useApi();
  const refresh = useRefresh();
  const navigation = useNavigation();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  // Two taps can both land before the render that shows `busy`.
  const running = useRef(false);
  const unsettled = useRef<{ intent: string; key: string }>(undefined);

  function explain(failure: unknown, retry: () => Promise<void>) {
    const error = failure instanceof ApiError ? failure : new ApiError('unexpected');
    if (error !== failure) console.error(failure);
    if (error.code === 'signInRequired') return;
    // A conflict means that the screen no longer shows what the server holds.
    if (errorStatuses[error.code] === errorStatuses.wrongState) void refresh.everything();
    if (onError?.(error)) return;
    const [problem] = Object.values(error.fields ?? {});
    showToast.error(
      t(problem ? `problems.${problem}` : `errors.${error.code}`),
      isOutage(error) ? retry : undefined,
    );
  }

  async function run(...input: Input) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    hideErrorToast();
    // Only the last key is kept: back at an earlier input, its old key would leave the later one standing.
    const intent = JSON.stringify(input);
    if (unsettled.current?.intent !== intent) unsettled.current = { intent, key: crypto.randomUUID() };
    try {
      const result = await perform({ call, upload, refresh, key: unsettled.current.key }, ...input);
      unsettled.current = undefined;
      onDone?.(result);
      if (navigation.isFocused()) goOn?.(result);
    } catch (failure) {
      explain(failure, () => run(...input));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  // `state` has the names of Button's props, to be spread on one.
  return { run, state: { loading: busy, disabled: !online } };
}
