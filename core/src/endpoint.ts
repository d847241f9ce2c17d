import type * as z from 'zod';

/**
 * One route of the API. It serves validation, response filtering, OpenAPI, the client and the forms.
 * In every schema, the input side is the JSON on the wire and the output side is what the server holds.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  /** A route needs sign-in unless it says so here. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the answer is an empty 204. */
  response?: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E) => definition;

type InputPart<E> = keyof E & ('params' | 'query' | 'body');

/** What a caller sends. */
export type Input<E extends Endpoint> = { [Part in InputPart<E>]: z.input<E[Part]> };

/** What a caller gets back. */
export type Answer<E extends Endpoint> = E extends { response: infer Schema } ? z.input<Schema> : undefined;

/** The input once the server has checked and tidied it. */
export type ParsedInput<E extends Endpoint> = { [Part in InputPart<E>]: z.output<E[Part]> };

export type Body<E extends Endpoint> = z.output<E['body']>;

/** What the server's handler gives. Anything that the schema does not name is left out of the answer. */
export type Result<E extends Endpoint> = E extends { response: infer Schema } ? z.output<Schema> : unknown;

type UrlValues = Partial<Record<string, string | number>>;

/** The path and query string of a call. */
export function urlOf(path: string, input: object = {}) {
  const { params = {}, query = {} }: { params?: UrlValues; query?: UrlValues } = input;
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
