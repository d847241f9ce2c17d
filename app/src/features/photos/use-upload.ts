import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../api/connection';
import { codeOf } from '../../api/failure';
import type { ErrorCode } from '@oddjobs/core/errors';
import { useOnline } from '../../device/online';

export interface Upload {
  /** The local file that is still to be sent, if any. */
  uri: string | undefined;
  issueUrl: () => Promise<string>;
  onUploaded: (url: string) => void;
}

/** Sends a photo at once, and again on `retry` or when the network returns. */
export function useUpload({ uri, issueUrl, onUploaded }: Upload) {
  const { upload } = useApi();
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<ErrorCode>();
  const issue = useEffectEvent(issueUrl);
  const finish = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!uri || !online) return;
    let wanted = true;
    issue()
      .then(async (url) => {
        await upload(uri, url, (fraction) => wanted && setProgress(fraction));
        if (wanted) finish(url);
      })
      .catch((failure: unknown) => wanted && setError(codeOf(failure)));
    return () => {
      wanted = false;
      setProgress(0);
      setError(undefined);
    };
  }, [uri, online, tries, upload]);

  return { progress, error, retry: () => setTries(tries + 1) };
}
