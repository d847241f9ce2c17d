import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/connection';
import { codeOf } from '../../api/failure';
import { useOnline } from '../../device/online';
import { showToast } from '../../ui/toast';

export interface Upload {
  /** The local file that is still to be sent, if any. */
  uri: string | undefined;
  issueUrl: () => Promise<string>;
  onUploaded: (url: string) => void;
}

/** Sends a photo at once, and again on `retry` or when the network returns. */
export function useUpload({ uri, issueUrl, onUploaded }: Upload) {
  const { t } = useTranslation();
  const { upload } = useApi();
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [progress, setProgress] = useState(0);
  const [failed, setFailed] = useState(false);
  const issue = useEffectEvent(issueUrl);
  const finish = useEffectEvent(onUploaded);
  const fail = useEffectEvent((failure: unknown) => {
    setFailed(true);
    showToast.error(t('photos.uploadFailed', { reason: t(`errors.${codeOf(failure)}`) }));
  });

  useEffect(() => {
    if (!uri || !online) return;
    let wanted = true;
    issue()
      .then(async (url) => {
        await upload(uri, url, (fraction) => wanted && setProgress(fraction));
        if (wanted) finish(url);
      })
      .catch((failure: unknown) => wanted && fail(failure));
    return () => {
      wanted = false;
      setProgress(0);
      setFailed(false);
    };
  }, [uri, online, tries, upload]);

  return { progress, failed, retry: () => setTries(tries + 1) };
}
