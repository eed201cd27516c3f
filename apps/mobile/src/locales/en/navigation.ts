export const navigation = {
  gate: {
    Welcome: 'Welcome',
    Lock: 'Locked',
    FirstRun: 'Your details',
  },
  offline: 'You’re offline. Booking, buying and posting need a connection.',
  missing: {
    title: 'Page not found',
    hint: 'The link may be incomplete, or not meant for your account.',
    goHome: 'Go to Home',
  },
  update: { ready: 'A new version is ready.', install: 'Update' },
  crash: {
    title: 'Something went wrong',
    hint: 'Your bookings and passes are safe. Restart the app to carry on.',
    restart: 'Restart',
  },
} as const;
