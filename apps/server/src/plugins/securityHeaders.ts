import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Mode } from '../context';

const SELF = "'self'";

export function setSecurityHeaders(app: FastifyInstance, mode: Mode): void {
  // The demo is also opened over plain http on a LAN, and from Metro's origin.
  const isProduction = mode === 'production';
  // Built once: Fastify's plugin builds it again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The kiosk's QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // A picked photo is shown and read back before it is uploaded.
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, 'data:', 'blob:'],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
    // A center's other subdomains are not ours to decide on.
    strictTransportSecurity: isProduction && { includeSubDomains: false },
    crossOriginOpenerPolicy: isProduction,
    crossOriginResourcePolicy: isProduction,
    xFrameOptions: { action: 'deny' },
    // No current browser needs these, and they would weigh on every answer.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
