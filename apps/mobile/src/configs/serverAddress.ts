import { Platform } from 'react-native';

function configuredAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  // The server that served the web app is its API; only Metro's development server is not.
  if (Platform.OS === 'web') return (__DEV__ && address) || window.location.origin;
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server.');
  if (!__DEV__ && !/^https:\/\//i.test(address)) {
    throw new Error(`A release build needs an https EXPO_PUBLIC_API_URL, not ${address}.`);
  }
  return address;
}

export const SERVER_ADDRESS = configuredAddress();
