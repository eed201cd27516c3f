import { HOUR, toIso } from '@center/core';
import type { ParsedInput, SignIn, Tokens } from '@center/core/contracts';
import { and, eq, lte, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../db/queries';
import { profiles, signIns } from '../../db/schema';
import { Refusal } from '../../refusal';
import { transact, type Unit } from '../../unit';
import { profileForEmail } from '../profile/service';
import { checkCode, checkLink, endPendingCodes, type Proof } from './codes';

const ACCESS_TOKEN_LIFETIME_MS = HOUR;

/** A refresh token is its sign-in and a number, so a repeated refresh gets the same successor. */
function issueTokens({ secrets, clock }: Context, signInId: string, generation: number): Tokens {
  return {
    access_token: secrets.seal('access', signInId, clock.now() + ACCESS_TOKEN_LIFETIME_MS),
    refresh_token: secrets.seal('refresh', signInId, generation),
    sign_out_token: secrets.seal('sign-out', signInId),
  };
}

async function openSignIn(ctx: Context, unit: Unit, { email, locale }: Proof): Promise<SignIn> {
  const { tx, now } = unit;
  await endPendingCodes(tx, email);
  let profile = await profileForEmail(unit, email, locale ?? 'en');
  // A profile that the desk made has its language chosen at the first sign-in.
  if (locale && profile.display_name === null) {
    profile = found(
      await tx.update(profiles).set({ locale }).where(eq(profiles.id, profile.id)).returning(),
    );
  }
  const { id } = found(
    await tx
      .insert(signIns)
      .values({ profile_id: profile.id, refreshed_at: toIso(now) })
      .returning(),
  );
  return { ...issueTokens(ctx, id, 0), profile, qr_secret: ctx.secrets.doorSecret(profile) };
}

export async function verifySignIn(
  ctx: Context,
  credentials: ParsedInput<'POST /auth/verify'>['body'],
): Promise<SignIn> {
  const outcome = await transact(ctx, async (unit) => {
    const proof =
      'token' in credentials
        ? await checkLink(ctx, unit, credentials.token)
        : await checkCode(ctx, unit, credentials);
    return proof instanceof Refusal ? proof : openSignIn(ctx, unit, proof);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** Its device registration goes with it. */
async function endSignIn({ db }: Context, id: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, id));
}

export async function endSignInByToken(ctx: Context, token: string): Promise<void> {
  const [id] = ctx.secrets.unseal('sign-out', token);
  if (id) await endSignIn(ctx, id);
}

/** A token works until its successor is first used. After that it can only be a stolen copy. */
export async function refreshSignIn(ctx: Context, refreshToken: string): Promise<Tokens> {
  const [id, presented] = ctx.secrets.unseal('refresh', refreshToken);
  if (!id) throw new Refusal('unauthorized');
  const generation = Number(presented);
  const [current] = await ctx.db
    .update(signIns)
    .set({ generation, refreshed_at: toIso(ctx.clock.now()) })
    .where(and(eq(signIns.id, id), lte(signIns.generation, generation)))
    .returning();
  if (current) return issueTokens(ctx, id, generation + 1);
  await endSignIn(ctx, id);
  throw new Refusal('unauthorized');
}

/** Changes the door secret, and ends every token, device registration and pending code. */
export async function resetAccess({ tx, signal }: Unit, profileId: string): Promise<void> {
  const { email } = found(
    await tx
      .update(profiles)
      .set({ secret_version: sql`${profiles.secret_version} + 1`, calendar_token: null })
      .where(eq(profiles.id, profileId))
      .returning({ email: profiles.email }),
  );
  await tx.delete(signIns).where(eq(signIns.profile_id, profileId));
  await endPendingCodes(tx, email);
  signal(profileId, 'profile', 'access');
}
