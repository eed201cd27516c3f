import { MINUTE } from '@center/core';
import type { Center } from '@center/core/contracts';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';

import { type AppOptions, buildApp } from './app';
import type { Context } from './context';
import { seedBasics } from './db/seed/basics';
import type { Store } from './db/store';
import { createClock } from './gateways/clock';
import type { Mailer } from './gateways/mail';
import type { ReceiptChecker } from './gateways/receipts/receipts';
import { keepRunning, runDueWork } from './jobs';
import { createSecrets } from './modules/auth/secrets';
import { createLiveHub } from './modules/live/hub';
import { createOutbox, openMailQueue } from './modules/mail/queue';
import { keepSendingMail } from './modules/mail/worker';

export interface ServerOptions extends AppOptions {
  store: Store;
  center: Center;
  publicUrl: string;
  appSecret: string;
  sendMail: Mailer;
  checkReceipt: ReceiptChecker;
}

export interface Server {
  /** Closing it finishes its requests, then stops the background work and closes the store. */
  app: FastifyInstance;
  ctx: Context;
}

/** The whole server, ready to listen. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { store, center } = options;
  await seedBasics(store, center.mode);
  const mailQueue = await openMailQueue(store);
  const ctx: Context = {
    db: store.db,
    doorDb: store.doorDb,
    transaction: store.transaction,
    center,
    publicUrl: options.publicUrl,
    clock: createClock(),
    secrets: createSecrets(options.appSecret),
    live: await createLiveHub(store),
    outbox: createOutbox(mailQueue),
    checkReceipt: options.checkReceipt,
    placesQueue: pLimit(1),
  };
  const app = await buildApp(ctx, options);
  const stopJobs = keepRunning('due work', () => runDueWork(ctx), MINUTE, app.log);
  const stopMail = keepSendingMail(mailQueue, ctx, options.sendMail, app.log);
  app.addHook('onClose', async () => {
    await Promise.all([stopJobs(), stopMail()]);
    await ctx.live.close();
    await store.close();
  });
  return { app, ctx };
}
