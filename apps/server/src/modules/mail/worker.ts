import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';

import type { Context } from '../../context';
import { rootCause } from '../../db/failures';
import { isRecipientRefused, type Mailer } from '../../gateways/mail';
import { COMPOSERS } from './compose';
import type { MailOrder } from './outbox';

type Kind = MailOrder['kind'];

const REST_MS = 300;
/** Mail servers limit the connections from one sender. */
const MAILS_AT_ONCE = 4;

/** Sends what is queued until the returned function is called. */
export function keepSendingMail(
  boss: PgBoss,
  ctx: Context,
  sendMail: Mailer,
  log: FastifyBaseLogger,
): () => Promise<void> {
  let stopping = false;

  function report(error: Error, outcome: string): void {
    log.warn({ cause: rootCause(error).message.replace(/\S+@\S+/g, '<address>') }, outcome);
  }

  /** Whether the order is finished with. */
  async function deliver(kind: Kind, id: string): Promise<boolean> {
    const sending = COMPOSERS[kind](ctx, id).then((mail) => mail && sendMail(mail));
    return sending.then(
      () => true,
      (error: Error) => {
        const refused = isRecipientRefused(error);
        report(error, refused ? 'mail refused by its recipient' : 'mail not sent, will retry');
        return refused;
      },
    );
  }

  /** Whether anything was finished, so that more may be waiting. */
  async function sendBatch(kind: Kind): Promise<boolean> {
    const jobs = await boss.fetch<{ id: string }>(kind, { batchSize: MAILS_AT_ONCE });
    const outcomes = jobs.map(async (job) => {
      const finished = await deliver(kind, job.data.id);
      const settling = finished ? boss.deleteJob(kind, job.id) : boss.fail(kind, job.id);
      await settling.catch((error: Error) => report(error, 'mail queue not updated'));
      return finished;
    });
    return (await Promise.all(outcomes)).includes(true);
  }

  // pg-boss's own worker rests after every batch, and leaves a promise rejected, which ends the
  // process, when the database goes away in the middle of one.
  async function work(kind: Kind): Promise<void> {
    // Even a rest of 0 matters: the embedded database answers without letting requests in.
    while (!stopping) await sleep((await sendBatch(kind)) ? 0 : REST_MS);
  }

  boss.on('error', (error) => report(error, 'mail queue not maintained'));
  const workers = [work('sign_in'), work('notification')];
  return async () => {
    stopping = true;
    await Promise.all(workers);
    await boss.stop();
  };
}
