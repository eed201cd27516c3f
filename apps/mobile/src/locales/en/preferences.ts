export const preferences = {
  title: 'Preferences',
  offline: 'You’re offline. Some settings need a connection.',
  category: {
    class: 'Classes',
    schedule_change: 'Schedule changes',
    announcement: 'Announcements',
    community: 'Community',
  },
  notificationsHint:
    'These switches silence alerts and e-mails. Everything still reaches your inbox.',
  notificationsBlocked: 'This phone blocks our notifications.',
  privacy: 'Privacy and security',
  attendeeLists: 'Show me in attendee lists',
  attendeeListsHint: 'When off, others see you as “Member”.',
  location: 'Location',
  locationHint:
    'Puts your QR at the top of Home near the center. Your position never leaves this phone.',
  locationPermission: {
    granted: 'Location permission is granted.',
    denied: 'Location permission is denied. You can change it in your device’s settings.',
    undetermined: 'Location permission has not been asked for yet.',
    unavailable: 'Location is not available on this device.',
  },
  leave: {
    here: {
      action: 'Sign out',
      question: 'Sign out?',
      effect: 'Your QR leaves this phone until you sign in again.',
    },
    everywhere: {
      action: 'Sign out on all devices',
      question: 'Sign out on all devices?',
      effect: 'Do this if you lose a phone: its QR stops opening the door.',
    },
  },
} as const;
