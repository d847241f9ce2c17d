import { urlOf, type Answer, type Endpoint, type Input } from './endpoint';
import { ApiError, errorStatuses, type ErrorBody } from './errors';

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
}

interface HttpResponse {
  status: number;
  json(): Promise<unknown>;
}

/** Carries one request to the server, adding its address and the caller's token. */
export type Transport = (url: string, request: HttpRequest) => Promise<HttpResponse>;

export type InputArgument<E extends Endpoint> = keyof Input<E> extends never ? [] : [input: Input<E>];

export type Client = <E extends Endpoint>(endpoint: E, ...input: InputArgument<E>) => Promise<Answer<E>>;

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' &&
  body !== null &&
  'code' in body &&
  Object.hasOwn(errorStatuses, String(body.code));

export async function readAnswer(response: HttpResponse) {
  if (response.status === 204) return undefined;
  // An answer can be cut short, or be the page of a proxy or of a Wi-Fi network's sign-in.
  const body = await response.json().catch(() => undefined);
  if (response.status < 300 && body !== undefined) return body;
  throw isErrorBody(body) ? new ApiError(body.code, body.fields) : new ApiError('unavailable');
}

export function createClient(send: Transport) {
  const call = async ({ method, path }: Endpoint, input: { body?: unknown } = {}) => {
    const request: HttpRequest =
      input.body === undefined
        ? { method, headers: {} }
        : { method, headers: { 'content-type': 'application/json' }, body: JSON.stringify(input.body) };
    return readAnswer(await send(urlOf(path, input), request));
  };
  return call as Client;
}
