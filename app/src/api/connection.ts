import { postRequest } from '@oddjobs/core/api/matching';
import { SOCKET_PATH } from '@oddjobs/core/api/socket';
import { createClient, readAnswer } from '@oddjobs/core/client';
import { errorStatuses, refuse } from '@oddjobs/core/errors';
import { durationsMs } from '@oddjobs/core/limits';
import type { Device } from '../device/device';
import { requiredContext } from '../required-context';

/** How long a call may take, and how long an upload may stand still. */
const TIMEOUT_MS = 20_000;

const timeoutFor = (path: string) => (path === postRequest.path ? durationsMs.matchingSpinner : TIMEOUT_MS);

interface Settings {
  apiUrl: string;
  token: string | null;
  photos: Device['photos'];
  onSessionEnded: () => void;
}

/** The server, as one session reaches it. Whatever goes wrong on the way is an `unavailable` ApiError. */
export function connect({ apiUrl, token, photos, onSessionEnded }: Settings) {
  const credentials: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  async function receive(answer: Promise<{ status: number; body: string }>) {
    const { status, body } = await answer.catch(() => refuse('unavailable'));
    if (status === errorStatuses.signInRequired) onSessionEnded();
    // A Wi-Fi sign-in page answers 200 with HTML.
    const json = () =>
      Promise.resolve(body)
        .then<unknown>(JSON.parse)
        .catch(() => refuse('unavailable'));
    return { status, json };
  }

  const call = createClient((path, request) =>
    receive(
      fetch(apiUrl + path, {
        ...request,
        headers: { ...request.headers, ...credentials },
        signal: AbortSignal.timeout(timeoutFor(path)),
      }).then(async (response) => ({ status: response.status, body: await response.text() })),
    ),
  );

  /** Sends a local JPEG to an upload URL that the server issued. A slow line may take as long as it needs. */
  async function upload(uri: string, uploadUrl: string, onProgress?: (fraction: number) => void) {
    const stalled = new AbortController();
    const startTimer = () => setTimeout(() => stalled.abort(), TIMEOUT_MS);
    let timer = startTimer();
    const answer = photos.upload(uri, {
      url: apiUrl + uploadUrl,
      headers: { ...credentials, 'content-type': 'image/jpeg' },
      signal: stalled.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress?.(fraction);
      },
    });
    await readAnswer(await receive(answer.finally(() => clearTimeout(timer))));
  }

  return {
    call,
    upload,
    photoSource: (path: string) => ({ uri: apiUrl + path, headers: credentials }),
    socket: token ? { url: apiUrl.replace(/^http/, 'ws') + SOCKET_PATH, token, onSessionEnded } : null,
  };
}

export type Api = ReturnType<typeof connect>;

export const [ApiContext, useApi] = requiredContext<Api>('Api');
