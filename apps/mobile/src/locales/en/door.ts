export const door = {
  title: 'Door reader',
  name: 'Door: {{door}}',
  showCode: 'Show your QR code',
  checking: 'Checking…',
  scannerReady: 'Ready for a USB scanner. You can also use this device’s camera.',
  cameraBlocked:
    'The camera didn’t start. Allow it in the settings and try again. A USB scanner still works.',
  useCamera: 'Use the camera',
  switchCamera: 'Switch camera',
  result: {
    granted: 'Come in',
    denied: 'No entry',
    unreachable: 'No connection',
    revoked: 'Out of service',
  },
  reason: {
    malformed: 'That isn’t a door code. Open Access in the app.',
    bad_signature: 'This code isn’t valid. Open the app with a connection and try again.',
    expired: 'This code has expired. Show the one in the app, not a screenshot.',
    code_used: 'This code has been used. Wait for the next one.',
    no_entitlement: 'No pass or membership covers today. Ask at reception.',
    unreachable: 'This reader can’t reach the server, so it can’t check codes. Ask at reception.',
    revoked: 'This door’s key has been revoked. Staff need to pair the reader again.',
  },
  pair: {
    subtitle: 'Pair this device once, and it checks members’ codes',
    key: 'Door key',
    hint: 'Staff are shown it once, when they add the door.',
    demoHint: 'In the demo it is demo-door-key.',
    action: 'Pair',
  },
  unpair: {
    action: 'Unpair',
    title: 'Unpair this reader?',
    message: 'It stops checking codes until someone enters a door key again.',
    keyHint:
      'Only staff have it. If it is lost, revoke the door from the Staff tab and none is needed.',
    wrongKey: 'That isn’t this door’s key.',
  },
} as const;
