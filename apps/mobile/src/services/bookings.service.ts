import type { BookedClass, Booking, EndpointOutput, Page } from '@center/core/contracts';

import { callApi } from './api';

export type CalendarFeed = EndpointOutput<'GET /me/calendar-feed'>;

/** Three bookings a day, a week ahead, fit in one page of this size several times over. */
const UPCOMING_LIMIT = 100;
const PAST_PAGE_SIZE = 20;

export const bookingsService = {
  upcoming: async (): Promise<BookedClass[]> =>
    (await callApi('GET /bookings', { query: { when: 'upcoming', limit: UPCOMING_LIMIT } })).items,
  past: (cursor?: string): Promise<Page<BookedClass>> =>
    callApi('GET /bookings', { query: { when: 'past', limit: PAST_PAGE_SIZE, cursor } }),
  book: (id: string): Promise<Booking> =>
    callApi('POST /sessions/:id/bookings', { params: { id } }),
  cancel: (id: string): Promise<Booking> => callApi('DELETE /bookings/:id', { params: { id } }),
  feed: (): Promise<CalendarFeed> => callApi('GET /me/calendar-feed'),
  createFeed: (): Promise<CalendarFeed> => callApi('POST /me/calendar-feed'),
  revokeFeed: (): Promise<CalendarFeed> => callApi('DELETE /me/calendar-feed'),
};
