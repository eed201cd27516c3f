import { once } from 'node:events';
import { z } from 'zod';

interface ReaderOptions {
  server: string;
  door: string;
  unlockUrl?: string;
}

// Counted from the scan, so that a backlog never opens the door after its member has left.
const ANSWER_WITHIN_MS = 5_000;
const LONGEST_SCAN = 256;
const SCAN_END = /[\r\n\t]/;
const CTRL_C = '\u0003';

const answerSchema = z.object({
  result: z.enum(['granted', 'denied']),
  reason: z.string().nullish(),
  repeat: z.boolean().optional(),
});
type Answer = z.infer<typeof answerSchema>;

function parseAddress(option: string, value: string): URL {
  const address = URL.parse(value);
  if (address?.protocol === 'http:' || address?.protocol === 'https:') return address;
  throw new Error(`${option} must be an address that starts with http:// or https://.`);
}

function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? error.cause.message || error.message : error.message;
}

async function verify(url: URL, key: string, body: object, signal: AbortSignal): Promise<Answer> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
  const text = await response.text();
  if (response.status === 401 || response.status === 403) {
    throw new Error('the server does not accept DOOR_KEY for this door');
  }
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  return answerSchema.parse(JSON.parse(text));
}

/** A user and password in the address become Basic authentication, as they would in a browser. */
async function unlock(relay: URL): Promise<void> {
  const login = decodeURIComponent(`${relay.username}:${relay.password}`);
  const response = await fetch(relay.origin + relay.pathname + relay.search, {
    headers: relay.username
      ? { authorization: `Basic ${Buffer.from(login).toString('base64')}` }
      : {},
    signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`the relay answered ${response.status}`);
}

async function readScans(onScan: (scan: string) => void): Promise<void> {
  const input = process.stdin.setEncoding('utf8');
  // A terminal holds typed text back until Enter, which a scanner that ends with Tab never sends.
  if (input.isTTY) input.setRawMode(true);
  const pass = (scan: string): void => {
    if (scan.trim()) onScan(scan.slice(0, LONGEST_SCAN));
  };
  let unfinished = '';
  input.on('data', (text: string) => {
    if (input.isTTY && text.includes(CTRL_C)) process.kill(process.pid, 'SIGINT');
    const scans = (unfinished + text).split(SCAN_END);
    unfinished = scans.pop()?.slice(0, LONGEST_SCAN) ?? '';
    scans.forEach(pass);
  });
  await once(input, 'end');
  pass(unfinished);
}

/** Verifies each scan on standard input until it closes, and opens the door on each new grant. */
export async function runReader({ server, door, unlockUrl }: ReaderOptions): Promise<void> {
  const key = process.env.DOOR_KEY?.trim();
  if (!key) throw new Error('Set DOOR_KEY to the key that `door add` printed for this door.');
  const url = new URL('/door/verify', parseAddress('--server', server));
  const relay = unlockUrl ? parseAddress('--unlock-url', unlockUrl) : null;

  const admit = async (payload: string, deadline: AbortSignal): Promise<void> => {
    const answer = await verify(url, key, { payload, door_id: door }, deadline);
    if (answer.result === 'denied') return console.log(`denied ${answer.reason}`);
    if (answer.repeat) return console.log('repeat');
    console.log('granted');
    if (relay) await unlock(relay);
  };

  let queue = Promise.resolve();
  console.error(`Reading codes for door ${door}.`);
  await readScans((scan) => {
    const deadline = AbortSignal.timeout(ANSWER_WITHIN_MS);
    queue = queue
      .then(() => admit(scan, deadline))
      .catch((error: unknown) => console.error(`Could not open: ${describe(error)}.`));
  });
  await queue;
}
