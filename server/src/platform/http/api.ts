import type { Endpoint, ParsedInput, Result } from '@oddjobs/core/endpoint';
import { ApiError, refuse } from '@oddjobs/core/errors';
import { fieldProblems } from '@oddjobs/core/fields/problems';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { routeSchema } from './openapi';

export interface Caller {
  userId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type Call<E extends Endpoint> = ParsedInput<E> &
  (E extends { public: true } ? unknown : Caller) & { request: FastifyRequest; reply: FastifyReply };

/** Serves an endpoint. The handler runs once the caller and the input have passed. */
export type Route = <E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => Promise<Result<E>>) => void;

/** Finds whose token this is, or refuses. */
export type AdmitUser = (token: string) => Promise<Caller>;

interface Guards {
  admitUser: AdmitUser;
  admitPublicWrite: (address: string) => Promise<unknown>;
}

const validatorOf = (schema: z.ZodType | undefined) => (input: unknown) => {
  const result = schema?.safeParse(input);
  return result?.error
    ? { error: new ApiError('invalidInput', fieldProblems(result.error)) }
    : { value: result?.data };
};

export function createRoute(http: FastifyInstance, { admitUser, admitPublicWrite }: Guards): Route {
  http.decorateRequest('caller', null);

  async function requireSignIn(request: FastifyRequest) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await admitUser(token ?? refuse('signInRequired'));
  }

  async function limitStrangers({ method, ip }: FastifyRequest) {
    if (method === 'POST') await admitPublicWrite(ip);
  }

  return (endpoint, handle) => {
    const parts: Record<string, z.ZodType | undefined> = {
      params: endpoint.params,
      querystring: endpoint.query,
      body: endpoint.body,
    };
    http.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(endpoint),
      validatorCompiler: ({ httpPart = '' }) => validatorOf(parts[httpPart]),
      onRequest: endpoint.public ? limitStrangers : requireSignIn,
      handler: async (request, reply) => {
        const { caller, params, query, body } = request;
        // On hot paths a spread goes last: V8 is many times slower to add properties after one.
        const result = await handle({ params, query, body, request, reply, ...caller } as never);
        return endpoint.response || Buffer.isBuffer(result) ? result : reply.code(204).send();
      },
    });
  };
}
