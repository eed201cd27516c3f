export const ui = {
  loadFailed: 'This didn’t load',
  notStored: 'Not available offline',
} as const;
