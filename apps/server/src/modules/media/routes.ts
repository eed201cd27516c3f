import { DAY, MAX_PHOTO_BYTES, SECOND } from '@center/core';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { found } from '../../db/queries';
import { photos } from '../../db/schema';
import { createRoute, type Routes } from '../../plugins/route';
import { SECRET_ADDRESS, type SecretAddress } from '../../plugins/secretAddress';
import { Refusal } from '../../refusal';
import { transact } from '../../unit';
import { storePhoto } from './ownership';
import { versionsOf } from './versions';

const ADDRESSES = { full: '/media/:id', small: '/media/:id/small' };
/** Private, so that no proxy goes on serving a photo after its deletion. */
const CACHE_POLICY = `private, max-age=${(7 * DAY) / SECOND}, immutable`;
const HOW_TO_UPLOAD = 'Send the photo as the field `file` of a multipart form.';

function refuseForm(): never {
  throw new Refusal('invalid_request', HOW_TO_UPLOAD);
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(refuseForm);
  if (part?.fieldname !== 'file') refuseForm();
  const content = await part.toBuffer().catch(refuseForm);
  if (part.file.truncated) {
    throw new Refusal('too_large', `A photo can be up to ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);
  }
  return content;
}

export const mediaRoutes: Routes = (_route, ctx, app) => {
  // In a scope of its own, so that no other route takes forms.
  void app.register(async (uploads) => {
    await uploads.register(multipart, {
      // Its own error is missed when the cut falls between two chunks.
      throwFileSizeLimit: false,
      limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 },
    });
    createRoute(uploads)('POST /media', async ({ caller, request }) => {
      const versions = await versionsOf(await readUpload(request));
      return { url: await transact(ctx, (unit) => storePhoto(unit, caller.id, versions)) };
    });
  });

  for (const version of ['full', 'small'] as const) {
    app.get<SecretAddress>(ADDRESSES[version], SECRET_ADDRESS, async ({ params }, reply) => {
      const { jpeg } = found(
        await ctx.db.select({ jpeg: photos[version] }).from(photos).where(eq(photos.id, params.id)),
      );
      return reply.type('image/jpeg').header('cache-control', CACHE_POLICY).send(jpeg);
    });
  }
};
