export const access = {
  title: 'Access',
  codeLabel: 'Your QR code for the door',
  holdUp: 'Hold it up to the reader',
  renews: 'A new code every 30 seconds',
  secondsLeft_one: 'New code in {{count}} second',
  secondsLeft_other: 'New code in {{count}} seconds',
  offline: 'You’re offline. Your code still works.',
  offlineNoCode: 'You’re offline. Buying a pass needs a connection.',
  oldSecret: 'Not updated for over 24 hours. Your code still works; connect when you can.',
  nextClass: 'Next class',
  nextWaiting: 'Number {{position}} on the waitlist',
  shop: 'Go to the Shop',
  status: {
    active: 'Active',
    ending_soon: 'Ending soon',
    day_pass: 'Day pass',
    starts_later: 'Starts later',
    expired: 'Expired',
    none: 'No pass',
  },
  plan: {
    renewed: 'Renewed until {{date}}',
    active: '{{plan}} · until {{date}}',
    ending_soon: '{{plan}} · until {{date}}',
    day_pass: 'Valid all day today, {{date}}',
    starts_later: '{{plan}} · starts on {{date}}',
    expired: '{{plan}} · ended on {{date}}',
  },
  noEntry: {
    none: {
      title: 'You need a pass to come in',
      hint: 'Buy a day pass or a membership and your code appears here at once.',
    },
    starts_later: {
      title: 'Nothing covers today',
      hint: 'Your code appears here on your first day. To train today, buy a day pass.',
    },
    expired: {
      title: 'Your access has ended',
      hint: 'Buy a day pass or a membership to get your code back.',
    },
  },
} as const;
