import { HOUR } from '@center/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Context } from '../../context';
import { rootCause } from '../../db/failures';
import { type AppStore, createAppStore } from '../../gateways/receipts/app-store';
import { createPlay, type Play } from '../../gateways/receipts/play';
import { keepRunning } from '../../jobs';
import { Refusal } from '../../refusal';
import type { Settings } from '../../settings';
import { applyStoreRefunds } from './refunds';

interface Stores {
  appStore?: AppStore;
  play?: Play;
}

/** The stores that have their settings. */
export function openStores(settings: Settings, warn: (message: string) => void): Stores {
  const { APP_ID, APP_STORE_ROOT_CERTS: roots, PLAY_SERVICE_ACCOUNT: serviceAccount } = settings;
  if (!APP_ID) return {};
  const acceptTestPurchases = settings.STORE_TEST_PURCHASES;
  return {
    appStore: roots && createAppStore({ bundleId: APP_ID, roots, acceptTestPurchases }),
    play:
      serviceAccount &&
      createPlay(
        { apiUrl: settings.PLAY_API_URL, packageName: APP_ID, serviceAccount, acceptTestPurchases },
        (error) => warn(`Google Play could not be asked: ${rootCause(error).message}`),
      ),
  };
}

/** Apple calls with each refund; Play has to be asked. */
export function watchRefunds(app: FastifyInstance, ctx: Context, { appStore, play }: Stores): void {
  if (appStore) {
    const schema = { hide: true, body: z.object({ signedPayload: z.string() }) };
    app.post<{ Body: z.infer<typeof schema.body> }>(
      '/stores/app-store/notifications',
      { schema },
      async ({ body }) => {
        const refunded = await appStore.refundsIn(body.signedPayload);
        if (!refunded) throw new Refusal('forbidden', 'The App Store did not sign this.');
        await applyStoreRefunds(ctx, refunded);
        return {};
      },
    );
  }
  if (play) {
    const poll = async (): Promise<void> => applyStoreRefunds(ctx, await play.listRefunds());
    app.addHook('onClose', keepRunning('asking Play for refunds', poll, HOUR, app.log));
  }
}
