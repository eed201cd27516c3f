import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import type { Context } from './context';
import { FEATURES } from './modules/features';
import { requireSignIn } from './plugins/auth';
import { sendError } from './plugins/errors';
import { speakJson } from './plugins/json';
import { serveApiDocs } from './plugins/openapi';
import { limitRates } from './plugins/rateLimits';
import { createRoute } from './plugins/route';
import { setSecurityHeaders } from './plugins/securityHeaders';
import { serveWebApp } from './plugins/webApp';
import { Refusal } from './refusal';

const MAX_JSON_BYTES = 64 * 1024;
/** The app keeps its offset from this clock, and signs door codes with it. */
const TIME_HEADER = 'x-server-time';

export interface AppOptions {
  /** The folder of the exported web app. */
  webFolder?: string;
  fastify?: FastifyServerOptions;
}

export async function buildApp(ctx: Context, options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendError,
    // A request that arrives on an open connection during a shutdown is still answered.
    return503OnClosing: false,
    ...options.fastify,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  speakJson(app);
  setSecurityHeaders(app, ctx.center.mode);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(TIME_HEADER, ctx.clock.now()).header('cache-control', 'no-store');
    done();
  });
  if (ctx.center.mode === 'production') await limitRates(app);

  // In development the app is served by Metro, from another origin.
  if (ctx.center.mode === 'demo') {
    await app.register(cors, { methods: '*', exposedHeaders: [TIME_HEADER] });
  }
  await app.register(websocket, {
    options: { maxPayload: 1024, handleProtocols: () => 'bearer' },
  });
  await serveApiDocs(app);
  if (options.webFolder) await serveWebApp(app, options.webFolder, ctx.center.name);

  await app.register(async (api) => {
    requireSignIn(api, ctx);
    const route = createRoute(api);
    for (const routes of FEATURES) routes(route, ctx, api);
  });
  return app;
}
