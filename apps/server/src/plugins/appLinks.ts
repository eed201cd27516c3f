import type { FastifyInstance } from 'fastify';

import type { Settings } from '../settings';

const UNLISTED = { schema: { hide: true } };

/** The files by which iOS and Android let the phone app open this server's /app/ links. */
export function serveAppLinks(app: FastifyInstance, settings: Settings): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', UNLISTED, () => ({
      applinks: {
        details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/app/*' }] }],
      },
    }));
  }
  if (ANDROID_CERT_SHA256) {
    app.get('/.well-known/assetlinks.json', UNLISTED, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
