import { classEnd, DAY, HOUR, SECOND, toIso } from '@center/core';
import type { Locale } from '@center/core/contracts';
import { localName } from '@center/core/language';
import { and, eq, gte } from 'drizzle-orm';
import ical, { ICalEventStatus } from 'ical-generator';

import type { Context } from '../../context';
import { namesOf } from '../../db/queries';
import { bookings, classSessions, disciplines } from '../../db/schema';
import { isLive, ofItsClass } from '../bookings/queries';
import type { ProfileRow } from '../profile/service';

const HISTORY_MS = 90 * DAY;

const LABELS: Record<Locale, { waitlist: string; coach: string }> = {
  en: { waitlist: 'Waitlist', coach: 'Coach' },
  es: { waitlist: 'Lista de espera', coach: 'Entrena' },
  ca: { waitlist: 'Llista d’espera', coach: 'Entrena' },
};

/** A subscribed calendar mirrors the file: an event keeps its id when it moves, and goes when left out. */
export async function calendarOf(ctx: Context, { id, locale }: ProfileRow): Promise<string> {
  const { db, center, publicUrl } = ctx;
  const now = ctx.clock.now();
  const held = await db
    .select({ booking: bookings, session: classSessions, discipline: namesOf(disciplines) })
    .from(bookings)
    .innerJoin(classSessions, ofItsClass)
    .innerJoin(disciplines, eq(disciplines.id, classSessions.discipline_id))
    .where(
      and(
        eq(bookings.profile_id, id),
        gte(bookings.class_starts_at, toIso(now - HISTORY_MS)),
        isLive,
      ),
    )
    .orderBy(bookings.class_starts_at);

  const labels = LABELS[locale];
  const events = held.map(({ booking, session, discipline }) => {
    const name = localName(discipline, locale);
    const isWaiting = booking.status === 'waitlisted';
    return {
      id: booking.id,
      sequence: session.revision,
      stamp: new Date(now),
      start: new Date(session.starts_at),
      end: new Date(classEnd(session)),
      status: isWaiting ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
      summary: isWaiting ? `${labels.waitlist}: ${name}` : name,
      location: `${center.name}, ${session.room}`,
      description: `${labels.coach}: ${session.coach_name}\n\n${session.description ?? ''}`.trim(),
      url: `${publicUrl}/app/classes/${session.id}`,
    };
  });
  return ical({
    name: center.name,
    prodId: { company: 'martial-arts-center', product: 'bookings', language: locale },
    ttl: HOUR / SECOND,
    events,
  }).toString();
}
