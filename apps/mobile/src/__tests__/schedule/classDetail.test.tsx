import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { api } from '../support/fakeApi';
import { currentRoute, hearLive, renderApp } from '../support/render';
import { aBooking, aClass, JUDO } from './samples';

const SOON = '2027-03-10T11:30:00+01:00';
const UNDER_WAY = '2027-03-10T09:30:00+01:00';
const YESTERDAY = '2027-03-09T19:00:00+01:00';

const alsoBooked = (...hours) =>
  hours.map((hour) => ({
    ...aBooking(),
    id: hour,
    session: aClass({ id: hour, starts_at: `2027-03-11T${hour}:00+01:00` }),
  }));

async function openClass(changes = {}, { diary = [], ...account } = {}) {
  api.answer('GET /disciplines', { items: [JUDO] });
  api.answer('GET /bookings', { items: diary });
  api.answer('GET /sessions/:id', aClass(changes));
  await renderApp('classes/class', account);
  await screen.findByText('Marta');
}

const button = (name) => screen.getByRole('button', { name });
const anyAction = () =>
  screen.queryByRole('button', { name: /^(Book|Join|Leave|Cancel|Get a pass)/ });

describe('the one action', () => {
  it.each([
    ['Book', 'You can cancel up to 2 hours before it starts.', {}],
    ['Join waitlist', 'This class is full', { spots_left: 0 }],
    [
      'Leave waitlist',
      'You’re number 2 on the waitlist',
      { my_booking: aBooking('waitlisted', 2) },
    ],
    ['Cancel booking', 'You can cancel until Thursday at 17:00', { my_booking: aBooking() }],
    [
      'Cancel booking',
      'You can cancel until 17:00 today',
      { my_booking: aBooking(), starts_at: '2027-03-10T19:00:00+01:00' },
    ],
  ])('offers %s, saying %s', async (label, words, changes) => {
    await openClass(changes);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(button(label)).toBeEnabled();
  });

  it.each([
    ['Cancel booking', 'Too late to cancel', { starts_at: SOON, my_booking: aBooking() }, []],
    ['Book', /opens on Friday,? 12 March at 19:00/, { starts_at: '2027-03-19T19:00:00+01:00' }, []],
    ['Book', /already have 3 bookings/, {}, alsoBooked('08:00', '10:00', '12:00')],
  ])('disables %s, saying %s', async (label, words, changes, diary) => {
    await openClass(changes, { diary });
    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(button(label)).toBeDisabled();
  });

  it.each([
    ['The coach is ill', { status: 'cancelled', cancel_reason: 'The coach is ill' }],
    ['This class has started', { starts_at: UNDER_WAY }],
    ['This class has started', { starts_at: UNDER_WAY, my_booking: aBooking('waitlisted', 1) }],
    ['This class has finished', { starts_at: YESTERDAY, my_booking: aBooking() }],
    ['You attended this class', { starts_at: YESTERDAY, my_booking: aBooking('attended') }],
    ['You missed this class', { starts_at: YESTERDAY, my_booking: aBooking('no_show') }],
  ])('offers nothing, saying %s', async (words, changes) => {
    await openClass(changes);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(anyAction()).toBeNull();
  });

  it('leads to a pass for the class’s day', async () => {
    await openClass({}, { entitlements: [] });
    fireEvent.press(button('Get a pass for this day'));
    await waitFor(() =>
      expect(currentRoute()).toMatchObject({
        name: 'Shop',
        params: { day: '2027-03-11', classId: 'class' },
      }),
    );
  });
});

describe('booking', () => {
  it('shows the place as mine only when the server says so', async () => {
    let reply;
    api.answer('POST /sessions/:id/bookings', () => new Promise((resolve) => (reply = resolve)));
    await openClass();
    fireEvent.press(button('Book'));
    await waitFor(() => expect(reply).toBeDefined());
    await waitFor(() => expect(button('Book')).toBeBusy());
    expect(screen.queryByText('You have a place')).toBeNull();

    api.refuse('GET /sessions/:id', 'rate_limited');
    await act(async () => reply(aBooking()));
    expect(await screen.findByText('You have a place')).toBeOnTheScreen();
  });

  it('says so when the last place went first', async () => {
    api.answer('POST /sessions/:id/bookings', aBooking('waitlisted', 1));
    await openClass({ spots_left: 1 });
    fireEvent.press(button('Book'));
    expect(await screen.findByText('Class full: you’re waiting at number 1')).toBeOnTheScreen();
  });

  it.each([
    [/can’t cancel a place/, { starts_at: SOON }, []],
    [/overlaps another class/, {}, alsoBooked('19:30')],
  ])('first warns that %s', async (warning, changes, diary) => {
    api.answer('POST /sessions/:id/bookings', aBooking());
    await openClass(changes, { diary });
    await screen.findByText(warning);
    fireEvent.press(button('Book'));
    expect(await screen.findByText('Before you book')).toBeOnTheScreen();
    expect(api.requests('POST /sessions/:id/bookings')).toHaveLength(0);

    fireEvent.press(screen.getAllByRole('button', { name: 'Book' }).at(-1));
    await waitFor(() => expect(api.requests('POST /sessions/:id/bookings')).toHaveLength(1));
  });

  it('shows a refusal beside the button', async () => {
    api.refuse('POST /sessions/:id/bookings', 'rate_limited');
    await openClass();
    fireEvent.press(button('Book'));
    expect(await screen.findByText(/Too many/)).toBeOnTheScreen();
  });

  it('reports a timeout without waiting for more answers', async () => {
    await openClass();
    api.answer('GET /sessions/:id', () => new Promise(() => undefined));
    api.answer('POST /sessions/:id/bookings', () => {
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
    });
    fireEvent.press(button('Book'));
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  });

  it('withdraws the question about leaving the waitlist when a place arrives', async () => {
    await openClass({ my_booking: aBooking('waitlisted', 1) });
    fireEvent.press(button('Leave waitlist'));
    await screen.findByText('Leave the waitlist?');

    api.answer('GET /sessions/:id', aClass({ my_booking: aBooking() }));
    await hearLive('schedule');
    await screen.findByText('You have a place');
    expect(screen.queryByText(/Leave the waitlist\?|Cancel this booking\?/)).toBeNull();
  });
});

describe('the attendee list', () => {
  const named = (display_name, is_me = false) => ({ display_name, avatar_url: null, is_me });

  it('has me, then names as the language sorts them, then the hidden', async () => {
    const attendees = [named(null), named('Berta'), named('Núria', true), named('Àlex')];
    await openClass({ attendees, waitlist_count: 2 });
    const names = screen
      .getAllByText(/^(Member|Berta|Núria|Àlex)$/)
      .map((text) => text.props.children);
    expect(names).toEqual(['Núria', 'Àlex', 'Berta', 'Member']);
    expect(screen.getByText('2 people on the waitlist')).toBeOnTheScreen();
  });

  it('folds a hundred people until asked', async () => {
    await openClass({
      attendees: Array.from({ length: 100 }, (_, index) => named(`Person ${index}`)),
    });
    expect(screen.getAllByText(/^Person/)).toHaveLength(6);
    fireEvent.press(button('Show 94 more'));
    await waitFor(() => expect(screen.getAllByText(/^Person/)).toHaveLength(100));
  });
});

it('offers a way on, and no retry, from a class that is gone', async () => {
  api.refuse('GET /sessions/:id', 'not_found');
  await renderApp('classes/class');
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Home' }));
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Home' }));
});
