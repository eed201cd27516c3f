import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect } from 'vitest';

export const UNKNOWN_MAILBOX = 'nobody@example.test';

export const codeIn = (mail) => /^\d{6}$/m.exec(mail.text)[0];

/** A real SMTP server on loopback, which can be taken down and brought back. */
export async function startMailServer() {
  let server;
  let port = 0;
  const inbox = [];

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo({ address }, _session, done) {
        const refusal = Object.assign(new Error(`<${address}> unknown`), { responseCode: 550 });
        done(address === UNKNOWN_MAILBOX ? refusal : undefined);
      },
      onData: (stream, _session, done) =>
        simpleParser(stream).then((mail) => done(void inbox.push(mail)), done),
    });
    // A sender that is killed resets its connection.
    server.on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    inbox,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
    /** Waits for a mail to this address, and takes it out of the inbox. */
    async take(address) {
      const position = () => inbox.findIndex((mail) => mail.to.text === address);
      await expect.poll(position).not.toBe(-1);
      return inbox.splice(position(), 1)[0];
    },
  };
}
