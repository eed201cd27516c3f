import type { BookedClass } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { useClass } from '@hooks/useSchedule';

import { ClassCard } from './ClassCard';

/** One of my bookings, with who else is coming once that is known. */
export function BookedClassCard({ booking }: { booking: BookedClass }): ReactElement {
  const { session } = useClass(booking.session_id);
  return <ClassCard dated session={{ ...session, ...booking.session }} booking={booking} />;
}
