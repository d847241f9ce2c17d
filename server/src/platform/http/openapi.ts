import swagger from '@fastify/swagger';
import type { Endpoint } from '@oddjobs/core/endpoint';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';

/** OpenAPI 3.0 marks null with `nullable`, which Fastify serialises far faster than `anyOf`. */
const onTheWire = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' });

const refusal = onTheWire(
  z
    .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
    .describe('A refusal. `fields` has a problem code for each bad field.'),
);

/** Documents a route, and has Fastify leave out of its answer whatever the schema does not name. */
export function routeSchema({
  summary,
  params,
  query,
  body,
  response,
  ...endpoint
}: Endpoint): FastifySchema {
  return {
    summary,
    security: endpoint.public ? [] : [{ session: [] }],
    ...(params && { params: onTheWire(params) }),
    ...(query && { querystring: onTheWire(query) }),
    ...(body && { body: onTheWire(body) }),
    response: { ...(response ? { 200: onTheWire(response) } : { 204: { type: 'null' } }), default: refusal },
  };
}

export async function serveOpenApi(http: FastifyInstance) {
  await http.register(swagger, {
    openapi: {
      info: { title: 'Odd Jobs', version: '1', description: 'Money is in paise, and times are in UTC.' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  http.get('/openapi.json', { schema: { summary: 'This document', security: [] } }, () => http.swagger());
}
