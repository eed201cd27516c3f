import type { Routes } from '../../plugins/route';
import { transact } from '../../unit';
import { sendCode } from './codes';
import { endSignInByToken, refreshSignIn, resetAccess, verifySignIn } from './signIns';

export const authRoutes: Routes = (route, ctx) => {
  route('POST /auth/code', ({ body }) => sendCode(ctx, body.email, body.locale));
  route('POST /auth/verify', ({ body }) => verifySignIn(ctx, body));
  route('POST /auth/refresh', ({ body }) => refreshSignIn(ctx, body.refresh_token));
  route('POST /auth/sign-out', ({ body }) => endSignInByToken(ctx, body.sign_out_token));
  route('POST /me/sign-out-everywhere', ({ caller }) =>
    transact(ctx, (unit) => resetAccess(unit, caller.id)),
  );
};
