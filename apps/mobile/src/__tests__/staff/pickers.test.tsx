import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { api } from '../support/fakeApi';
import { renderApp } from '../support/render';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const JUDO = { id: 'judo', name_es: 'Judo', name_ca: 'Judo', name_en: 'Judo', color: '#9333EA' };

/** The options that the system's picker is opened with. */
const openPicker = {
  ios: (label: string) => screen.getByLabelText(label).props,
  android(label: string) {
    fireEvent.press(screen.getByRole('button', { name: label }));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  },
};

async function openEditor(os: keyof typeof openPicker) {
  jest.replaceProperty(Platform, 'OS', os);
  api.answer('GET /disciplines', { items: [JUDO] });
  api.answer('POST /staff/sessions', { items: [] });
  await renderApp('staff/classes/new', { profile: { role: 'staff' } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Judo' }));
  fireEvent.changeText(screen.getByLabelText('Coach'), 'Oriol');
  fireEvent.changeText(screen.getByLabelText('Room'), 'Tatami 2');
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  /** Turns the picker's wheels to a reading, which it reports in the zone that it was given. */
  async function pick(label: string, reading: string) {
    const picker = openPicker[os](label);
    expect(picker.timeZoneName).toBe('UTC');
    await act(async () => picker.onValueChange({}, new Date(`${reading}Z`)));
  }
  const create = () => act(async () => fireEvent.press(screen.getByText('Create class')));

  test('the pickers start at the center’s next full hour and send its wall time', async () => {
    await openEditor(os);
    expect(openPicker[os]('Date').value.toISOString()).toMatch(/^2027-03-10/);
    expect(openPicker[os]('Start time').value.toISOString()).toMatch(/T11:00/);

    await pick('Date', '2027-03-30T12:00');
    await pick('Start time', '2000-01-01T23:45');
    await create();

    await waitFor(() =>
      expect(api.requests('POST /staff/sessions')).toMatchObject([
        { body: { starts_at: '2027-03-30T23:45:00' } },
      ]),
    );
  });

  test('a time that the clocks skip can be picked, and is refused rather than shifted', async () => {
    await openEditor(os);
    await pick('Date', '2027-03-28T12:00');
    await pick('Start time', '2000-01-01T02:30');
    await create();

    expect(screen.getByText(/There is no 02:30 on 28 March 2027/)).toBeOnTheScreen();
    expect(api.requests('POST /staff/sessions')).toEqual([]);
  });
});

test('English has a 24-hour clock and weeks from Monday on iOS', async () => {
  await openEditor('ios');
  expect(openPicker.ios('Start time').locale).toBe('en-GB');
});

test('Android is asked for a 24-hour clock and weeks from Monday', async () => {
  await openEditor('android');
  expect(openPicker.android('Date')).toMatchObject({ is24Hour: true, firstDayOfWeek: 1 });
});
