import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import fastify, { LogController, type FastifyBaseLogger, type onResponseHookHandler } from 'fastify';
import { sendError } from './errors';
import { setDefaultHeaders } from './headers';
import { serveOpenApi } from './openapi';

export interface HttpSettings {
  /** Sites whose pages may call the API. The phone app needs none. */
  webOrigins?: (string | RegExp)[];
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** Turns on /metrics, for callers who send it. */
  metricsToken?: string;
  /** How long the server goes on serving once it is told to close. */
  drainMs?: number;
}

const SLOW_MS = 1000;
const RESTARTING = 1012;

/** A phone that has lost its network never answers a close, and must not hold up a restart. */
const socketOptions = { maxPayload: limits.socketFrameBytes, closeTimeout: 2000 };

/** Names the route and not the URL, which can hold a typed address or a position. */
const logAnswer: onResponseHookHandler = (request, { statusCode: status, elapsedTime }, done) => {
  const { log, method } = request;
  const level = status >= 400 || elapsedTime > SLOW_MS ? 'info' : 'debug';
  if (level === 'info' || log.level === level) {
    log[level]({ method, route: request.routeOptions.url, status, ms: Math.round(elapsedTime) }, 'Answered');
  }
  done();
};

export async function createHttpServer(settings: HttpSettings, log: FastifyBaseLogger) {
  const http = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: limits.bodyBytes,
    requestTimeout: 5 * 60_000,
    trustProxy: settings.trustedProxies,
    frameworkErrors: sendError,
    // While it drains, the server answers as usual, for as long as it was told to.
    return503OnClosing: false,
    pluginTimeout: 0,
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => refuse('notFound'));

  http.addHook('onResponse', logAnswer);
  setDefaultHeaders(http);

  if (settings.webOrigins) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await http.register(cors, { origin: settings.webOrigins, methods, maxAge: 7200 });
  }
  await http.register(websocket, {
    options: socketOptions,
    // A broken or oversized frame is the caller's fault, and no error of ours to log.
    errorHandler: (_error, socket) => socket.terminate(),
    preClose() {
      for (const socket of http.websocketServer.clients) socket.close(RESTARTING);
    },
  });
  await serveOpenApi(http);
  return http;
}
