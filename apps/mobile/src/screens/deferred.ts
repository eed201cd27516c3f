// Screens that stay out of the web app's first load. They are one chunk on purpose: Metro moves
// whatever two chunks share, such as zod, back into the first load.
export { FirstRunScreen } from './auth/FirstRunScreen';
export { DoorKioskScreen } from './door/DoorKioskScreen';
export { EditProfileScreen } from './member/EditProfileScreen';
export { MyBookingsScreen } from './member/MyBookingsScreen';
