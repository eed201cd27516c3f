import type { Routes } from '../../plugins/route';
import { transactPlaces } from '../bookings/places';
import { cancelClass, changeClass } from './changes';
import { rosterOf } from './roster';
import { createClasses, extendSeries } from './series';

export const timetableRoutes: Routes = (route, ctx) => {
  route('POST /staff/sessions', async ({ body }) => ({
    items: await transactPlaces(ctx, (unit) => createClasses(unit, body)),
  }));
  route('POST /staff/sessions/:id/extend', async ({ params, body }) => ({
    items: await transactPlaces(ctx, (unit) => extendSeries(unit, params.id, body)),
  }));
  route('PATCH /staff/sessions/:id', ({ params, body }) =>
    transactPlaces(ctx, (unit) => changeClass(unit, params.id, body)),
  );
  route('POST /staff/sessions/:id/cancel', ({ params, body }) =>
    transactPlaces(ctx, (unit) => cancelClass(unit, params.id, body)),
  );
  route('GET /staff/sessions/:id/roster', ({ caller, params }) =>
    rosterOf(ctx, params.id, caller.locale),
  );
};
