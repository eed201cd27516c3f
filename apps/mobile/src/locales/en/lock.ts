export const lock = {
  locked: 'Unlock with your fingerprint or face',
  prompt: 'Confirm that it’s you',
  unlock: 'Unlock',
  useEmail: 'Use an e-mail code',
  triesLeft_one: 'We couldn’t recognise you. You have {{count}} try left.',
  triesLeft_other: 'We couldn’t recognise you. You have {{count}} tries left.',
  fallback: 'Your fingerprint or face didn’t unlock the app. Sign in with an e-mail code.',
  setting: 'Fingerprint or face unlock',
  support: {
    ready: 'Asked for whenever the app starts on this phone.',
    notEnrolled: 'Add a fingerprint or face in your phone’s settings first.',
    unsupported: 'It needs the phone app and a fingerprint or face reader.',
  },
  notConfirmed: 'We couldn’t recognise you, so the lock stays off.',
} as const;
