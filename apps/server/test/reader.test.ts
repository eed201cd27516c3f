import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { DEMO } from '../src/demo/accounts';
import { useCenter } from './support/center';
import { runCli, spawnCli } from './support/cli';

const SWITCH = '/rpc/Switch.Set?id=0&on=true&toggle_after=3';

const center = useCenter();
const relay = { calls: [], status: 200 };
const relayServer = createServer(({ url, headers }, response) => {
  relay.calls.push([url, headers.authorization].filter(Boolean).join(' '));
  response.writeHead(relay.status).end();
});
// The server's own routes, behind a socket that a test can close and open again.
const front = createServer((request, response) => center.app.routing(request, response));
const listen = (server, port = 0) => once(server.listen(port, '127.0.0.1'), 'listening');
const hostOf = (server) => `127.0.0.1:${server.address().port}`;

beforeAll(() => Promise.all([listen(relayServer), listen(front)]));
beforeEach(() => void Object.assign(relay, { calls: [], status: 200 }));
afterAll(() => [relayServer, front].forEach((server) => server.close()));

function startReader({ key = DEMO.doorKey, login = '' } = {}) {
  const unlockUrl = `http://${login}${hostOf(relayServer)}${SWITCH}`;
  const options = [
    '--server',
    `http://${hostOf(front)}/`,
    '--door',
    'main',
    '--unlock-url',
    unlockUrl,
  ];
  const reader = spawnCli(['reader', ...options], { DOOR_KEY: key });
  onTestFinished(() => reader.stop());
  return {
    ...reader,
    type: (text) => reader.child.stdin.write(text),
    end: (text = '') => (reader.child.stdin.end(text), reader.finished),
  };
}

const newCode = async (more?) => center.codeOf(await center.member('Ana', more));

test('it opens once for each member, however the scanner ends, repeats or garbles a code', async () => {
  const [a, b, c, d] = [await newCode(), await newCode(), await newCode(), await newCode()];
  const garbled = b.toUpperCase().replaceAll('-', "'");
  const { status, stdout } = await startReader().end(
    `${a}\r${a}\r${garbled}\r\n\r\n${b}\n${c}\t${d}`,
  );
  expect(status).toBe(0);
  expect(stdout).toBe('granted\nrepeat\ngranted\nrepeat\ngranted\ngranted\n');
  expect(relay.calls).toEqual([SWITCH, SWITCH, SWITCH, SWITCH]);
});

test('a denial never opens', async () => {
  const scans = ['hello', 'x'.repeat(200_000), await newCode({ plan: null })];
  const { stdout } = await startReader().end(scans.join('\n'));
  expect(stdout).toBe('denied malformed\ndenied malformed\ndenied no_entitlement\n');
  expect(relay.calls).toEqual([]);
});

test('a wrong key never opens, and is named as the cause', async () => {
  const { stderr } = await startReader({ key: 'revoked' }).end(await newCode());
  expect(stderr).toContain('does not accept DOOR_KEY');
  expect(relay.calls).toEqual([]);
});

test('it outlives the server, and does not open late for a scan made meanwhile', async () => {
  const [before, meanwhile, after] = [await newCode(), await newCode(), await newCode()];
  const reader = startReader();
  reader.type(`${before}\n${meanwhile.slice(0, 20)}`);
  await reader.until(/granted/);

  const { port } = front.address();
  await once(front.close(), 'close');
  reader.type(`${meanwhile.slice(20)}\n`);
  await expect.poll(() => reader.printed.stderr).toContain('Could not open');
  await listen(front, port);

  expect((await reader.end(after)).stdout).toBe('granted\ngranted\n');
  expect(relay.calls).toHaveLength(2);
});

test('it signs in to a relay, and reports one that fails without its password', async () => {
  relay.status = 500;
  const { stderr } = await startReader({ login: 'admin:s%40me@' }).end(await newCode());
  expect(relay.calls).toEqual([`${SWITCH} Basic ${btoa('admin:s@me')}`]);
  expect(stderr).toBe('Reading codes for door main.\nCould not open: the relay answered 500.\n');
});

test.each([
  [{}, 'http://127.0.0.1:1', 'Set DOOR_KEY'],
  [{ DOOR_KEY: 'key' }, 'localhost:1', '--server must be'],
])('it does not start without a key and an address', async (env, server, message) => {
  expect(await runCli(['reader', '--server', server, '--door', 'main'], env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
