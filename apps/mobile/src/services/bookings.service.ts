import type { BookedClass, Booking, EndpointOutput, Page } from '@center/core/contracts';

import { callApi } from './api';

export type CalendarFeed = EndpointOutput<'GET /me/calendar-feed'>;

const UPCOMING_PAGE_SIZE = 100;
const PAST_PAGE_SIZE = 20;

/** Every page, since the daily limit, the reminders and the offline copy need them all. */
async function upcomingFrom(cursor?: string): Promise<BookedClass[]> {
  const { items, next_cursor } = await callApi('GET /bookings', {
    query: { when: 'upcoming', limit: UPCOMING_PAGE_SIZE, cursor },
  });
  return next_cursor ? [...items, ...(await upcomingFrom(next_cursor))] : items;
}

export const bookingsService = {
  upcoming: (): Promise<BookedClass[]> => upcomingFrom(),
  past: (cursor?: string): Promise<Page<BookedClass>> =>
    callApi('GET /bookings', { query: { when: 'past', limit: PAST_PAGE_SIZE, cursor } }),
  book: (id: string): Promise<Booking> =>
    callApi('POST /sessions/:id/bookings', { params: { id } }),
  cancel: (id: string): Promise<Booking> => callApi('DELETE /bookings/:id', { params: { id } }),
  feed: (): Promise<CalendarFeed> => callApi('GET /me/calendar-feed'),
  createFeed: (): Promise<CalendarFeed> => callApi('POST /me/calendar-feed'),
  revokeFeed: (): Promise<CalendarFeed> => callApi('DELETE /me/calendar-feed'),
};
