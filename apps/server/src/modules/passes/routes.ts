import { toIso } from '@center/core';

import type { Routes } from '../../plugins/route';
import { transactPlaces } from '../bookings/places';
import { profileById } from '../profile/service';
import { currentEntitlements, listPurchases, saleOf } from './queries';
import { refundPurchase } from './refund';
import { confirmReceipt, sellAtDesk } from './sales';

export const passRoutes: Routes = (route, ctx) => {
  route('GET /me/access', async ({ caller }) => {
    const [profile, entitlements] = await Promise.all([
      profileById(ctx.db, caller.id),
      currentEntitlements(ctx.db, caller.id, ctx.clock.now()),
    ]);
    return {
      qr_secret: ctx.secrets.doorSecret(profile),
      entitlements,
      server_time: toIso(ctx.clock.now()),
    };
  });
  route('GET /purchases', ({ caller, query }) => listPurchases(ctx.db, caller.id, query));
  route('GET /purchases/:id', ({ caller, params }) => saleOf(ctx.db, params.id, caller.id));
  route('POST /purchases/confirm', ({ caller, body }) => confirmReceipt(ctx, caller.id, body));

  route('POST /staff/sales', ({ caller, body }) => sellAtDesk(ctx, caller.locale, body));
  route('POST /staff/purchases/:id/refund', ({ params }) =>
    transactPlaces(ctx, (unit) => refundPurchase(unit, params.id)),
  );
};
