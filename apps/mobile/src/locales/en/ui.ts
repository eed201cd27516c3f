export const ui = {
  loadFailed: 'This didn’t load',
  notStored: 'Not available offline',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
} as const;
