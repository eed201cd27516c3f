import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { newPhoto, picture, upload } from '../support/photos';
import { openProductionCenter } from '../support/production';

const MB = 2 ** 20;

const peakMemoryOf = ({ pid }) =>
  1024 * Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1]);

test.runIf(process.platform === 'linux')(
  'oversized and malformed input is refused in flat memory',
  async () => {
    const { server, staff, anonymous } = await openProductionCenter();
    const send = async (body) => {
      const headers = {
        authorization: `Bearer ${staff.token}`,
        'content-type': 'application/json',
      };
      const response = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body });
      return `${response.status} ${(await response.json()).code}`;
    };
    const sendFile = async (content) => {
      const { status, code } = await upload(server, staff, content);
      return `${status} ${code}`;
    };
    // 576 MB once decoded.
    const bomb = await picture(12_000, 12_000).png().toBuffer();
    expect(bomb.length).toBeLessThan(10 * MB);
    await newPhoto(server, staff);
    const before = peakMemoryOf(server.child);

    for (let turn = 0; turn < 5; turn++) {
      expect(await send(JSON.stringify({ display_name: 'a'.repeat(30 * MB) }))).toBe(
        '413 too_large',
      );
      expect(await send('['.repeat(30_000) + ']'.repeat(30_000))).toBe('422 invalid_request');
      expect(await send('{"phone":'.repeat(6000) + 1 + '}'.repeat(6000))).toBe(
        '422 invalid_request',
      );
      expect(await send('{"display_name":"An\\u0000a"}')).toBe('422 invalid_request');
      expect(await send('{"display_name":"An\0a"}')).toBe('422 invalid_request');
      expect(await staff.refusal('GET /sessions/%00')).toBe('422 invalid_request');
      expect(await sendFile(bomb)).toBe('413 too_large');
      expect(await sendFile(Buffer.alloc(40 * MB))).toBe('413 too_large');
    }

    expect(peakMemoryOf(server.child) - before).toBeLessThan(150 * MB);
    expect((await anonymous.request('GET /health')).status).toBe(200);
  },
);
