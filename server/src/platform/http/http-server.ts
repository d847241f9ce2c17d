import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { sendError } from './errors';
import { serveOpenApi } from './openapi';

export interface HttpSettings {
  /** Sites whose pages may call the API. The phone app needs none. */
  webOrigins?: (string | RegExp)[];
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
}

export async function createHttpServer(settings: HttpSettings, log: FastifyBaseLogger) {
  const http = fastify({
    loggerInstance: log,
    // A URL can hold a typed address or a position.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: limits.bodyBytes,
    requestTimeout: 5 * 60_000,
    trustProxy: settings.trustedProxies,
    frameworkErrors: sendError,
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => refuse('notFound'));

  await http.register(helmet);
  if (settings.webOrigins) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await http.register(cors, { origin: settings.webOrigins, methods, maxAge: 7200 });
  }
  await http.register(websocket, { options: { maxPayload: limits.socketFrameBytes } });
  await serveOpenApi(http);
  return http;
}
