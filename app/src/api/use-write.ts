import { ApiError, errorStatuses } from '@oddjobs/core/errors';
import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../device/online';
import { hideErrorToast, showToast } from '../ui/toast';
import { useApi, type Api } from './connection';
import { isTemporary } from './failure';
import { useRefresh } from './use-refresh';

export interface Tools extends Pick<Api, 'call' | 'upload'> {
  refresh: ReturnType<typeof useRefresh>;
  /** The idempotency key for this intent: the same on every try, until the write succeeds. */
  keyFor: (intent: unknown) => string;
}

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

export interface WriteOptions<Result = unknown> {
  /** Runs on success, also when that comes from the toast's Retry. */
  onDone?: (result: Result) => void;
  /** Return true if the screen shows this error itself, and there is then no toast. */
  onError?: (error: ApiError) => boolean;
}

/** An `onError` that puts the server's problems under the form's fields. `formNames` lists those named otherwise. */
export const showOnForm =
  <Values extends FieldValues>(form: Form<Values>, formNames: Partial<Record<string, Path<Values>>> = {}) =>
  ({ fields = {} }: ApiError) => {
    const shown = Object.entries(fields)
      .map(([path, message]) => [formNames[path] ?? path, message] as const)
      .filter(([path]) => path.replace(/\..*/, '') in form.getValues());
    shown.forEach(([path, message], index) => {
      form.setError(path.replace(/\.\d+$/, '') as Path<Values>, { message }, { shouldFocus: index === 0 });
    });
    return shown.length > 0;
  };

/** Runs a write, one at a time. `run` never rejects: a failure becomes a toast, with Retry if that may help. */
export function useWrite<Result, Input extends unknown[]>(
  perform: (tools: Tools, ...input: Input) => Promise<Result>,
  { onDone, onError }: WriteOptions<Result> = {},
) {
  const { t } = useTranslation();
  const { call, upload } = useApi();
  const refresh = useRefresh();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  // Two taps can both land before the render that shows `busy`.
  const running = useRef(false);
  const keys = useRef<Partial<Record<string, string>>>({});

  const keyFor = (intent: unknown) => (keys.current[JSON.stringify(intent)] ??= crypto.randomUUID());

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
      isTemporary(error) ? retry : undefined,
    );
  }

  async function run(...input: Input) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    hideErrorToast();
    try {
      const result = await perform({ call, upload, refresh, keyFor }, ...input);
      keys.current = {};
      onDone?.(result);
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
