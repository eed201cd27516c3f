import type { Routes } from '../../plugins/route';
import { correctAttendance } from './attendance';
import { createBooker } from './book';
import { cancelOwnBooking, removeFromClass } from './cancel';
import { listBookings } from './queries';

export const bookingRoutes: Routes = (route, ctx) => {
  const book = createBooker(ctx);

  route('GET /bookings', ({ caller, query }) =>
    listBookings(ctx.db, caller.id, query, ctx.clock.now()),
  );
  route('POST /sessions/:id/bookings', ({ caller, params }) =>
    book({ profileId: caller.id, classId: params.id }),
  );
  route('DELETE /bookings/:id', ({ caller, params }) =>
    cancelOwnBooking(ctx, caller.id, params.id),
  );

  route('POST /staff/sessions/:id/bookings', ({ params, body }) =>
    book({ profileId: body.profile_id, classId: params.id, byStaff: true }),
  );
  route('DELETE /staff/bookings/:id', ({ params }) => removeFromClass(ctx, params.id));
  route('PUT /staff/bookings/:id/attendance', ({ params, body }) =>
    correctAttendance(ctx, params.id, body.status),
  );
};
