import { fireEvent, screen } from '@testing-library/react-native';

import { api } from '../support/fakeApi';
import { renderApp } from '../support/render';
import { aBooking, aClass, JUDO } from './samples';

beforeEach(() => api.answer('GET /disciplines', { items: [JUDO] }));

it('lists every page of upcoming bookings', async () => {
  const at = (time) => ({
    ...aBooking(),
    id: time,
    session: aClass({ id: time, starts_at: `2027-03-11T${time}:00+01:00` }),
  });
  api.answer('GET /bookings', ({ query }) =>
    query.cursor ? { items: [at('20:30')] } : { items: [at('08:00')], next_cursor: 'more' },
  );
  await renderApp('bookings');
  expect(await screen.findByText('20:30')).toBeOnTheScreen();
  expect(screen.getByText('08:00')).toBeOnTheScreen();
});

it.each([
  ['Booking cancelled', '2027-03-09T16:00:00+01:00'],
  ['No place', '2027-03-09T19:00:20+01:00'],
])('says %s of a booking for 19:00 that ended at %s', async (words, updated_at) => {
  const session = aClass({ starts_at: '2027-03-09T19:00:00+01:00' });
  api.answer('GET /bookings', { items: [{ ...aBooking('cancelled'), updated_at, session }] });
  await renderApp('bookings');
  fireEvent.press(await screen.findByRole('radio', { name: 'Past' }));
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
