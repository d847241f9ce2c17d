import { register, type User } from '@oddjobs/core/api/accounts';
import { createClient, readAnswer } from '@oddjobs/core/client';
import type { Input } from '@oddjobs/core/endpoint';

// The demo, the tests and the soak all use the product as its users do: through these, over HTTP.

interface RawRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** Talks to a server with a session's token, or with none. */
export function connect(serverUrl: string, token?: string) {
  const authorization = token === undefined ? undefined : { authorization: `Bearer ${token}` };
  const send = (url: string, request: RawRequest = {}) =>
    fetch(serverUrl + url, { ...request, headers: { ...authorization, ...request.headers } });
  return {
    send,
    call: createClient(send),
    upload: async (url: string, bytes: Buffer) =>
      readAnswer(
        await send(url, {
          method: 'PUT',
          headers: { 'content-type': 'image/jpeg' },
          body: new Uint8Array(bytes),
        }),
      ),
  };
}

export type Person = User & ReturnType<typeof connect> & { token: string; password: string };

export async function signUp(serverUrl: string, details: Input<typeof register>['body']): Promise<Person> {
  const { token, user } = await connect(serverUrl).call(register, { body: details });
  return { ...user, ...connect(serverUrl, token), token, password: details.password };
}
