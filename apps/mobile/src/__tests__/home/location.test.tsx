import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { queryClient } from '@configs/queryClient';
import { useNearbyStore } from '@stores/nearby.store';

import { currentRoute, renderApp } from '../support/render';

const phone = jest.mocked(Location);

function permissionIs(status: string) {
  phone.getForegroundPermissionsAsync.mockResolvedValue({ status } as never);
}

function standAt(latitude: number, longitude: number) {
  phone.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } } as never);
}

async function settledHome(options = {}) {
  await renderApp('home', options);
  await screen.findByText('No classes yet – book your first');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

const locationSwitch = () => screen.getByLabelText('Location');

beforeEach(() => {
  jest.clearAllMocks();
  useNearbyStore.setState({ switchedOff: false });
  permissionIs('granted');
  standAt(41.3874, 2.1686);
});

test.each([
  ['north', 41.38874, 2.1686],
  ['east', 41.3874, 2.17038],
])('149 m %s of the center, Home leads with the QR', async (_, latitude, longitude) => {
  standAt(latitude, longitude);
  await renderApp('home');
  await userEvent.press(await screen.findByRole('button', { name: 'Show my QR' }));
  expect(currentRoute()?.name).toBe('Access');
});

test.each([
  ['151 m away', () => standAt(41.3874, 2.17041)],
  ['when no position can be had', () => phone.getCurrentPositionAsync.mockRejectedValue('off')],
])('%s, Home is as usual', async (_, arrange) => {
  arrange();
  await settledHome();
  expect(phone.getCurrentPositionAsync).toHaveBeenCalled();
  expect(screen.queryByTestId('nearby-shortcut')).toBeNull();
  expect(screen.getByRole('button', { name: 'My QR' })).toBeEnabled();
});

test.each([
  ['denied', () => permissionIs('denied'), {}],
  ['never asked for', () => permissionIs('undetermined'), {}],
  ['switched off', () => useNearbyStore.setState({ switchedOff: true }), {}],
  ['of no use, since the center has no coordinates', () => {}, { center: { latitude: null } }],
])('Home neither asks nor looks when location is %s', async (_, arrange, options) => {
  arrange();
  await settledHome(options);
  expect(phone.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(phone.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the switch asks for permission, and turns on when it is granted', async () => {
  permissionIs('undetermined');
  phone.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
  await renderApp('preferences');
  await screen.findByText(/has not been asked for/);
  fireEvent(locationSwitch(), 'valueChange', true);
  await screen.findByText('Location permission is granted.');
  expect(locationSwitch().props.value).toBe(true);
});

test('a denial leaves the switch off and links to the settings', async () => {
  permissionIs('undetermined');
  phone.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' } as never);
  await renderApp('preferences');
  await screen.findByText(/has not been asked for/);
  fireEvent(locationSwitch(), 'valueChange', true);
  await screen.findByText(/permission is denied/);
  expect(locationSwitch().props.value).toBe(false);
  await userEvent.press(screen.getAllByRole('button', { name: 'Open settings' }).at(-1));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a device without location says so', async () => {
  phone.getForegroundPermissionsAsync.mockRejectedValue(new Error('unavailable'));
  await renderApp('preferences');
  await screen.findByText('Location is not available on this device.');
  expect(locationSwitch().props.disabled).toBe(true);
});
