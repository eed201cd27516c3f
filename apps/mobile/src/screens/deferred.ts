// Screens that stay out of the web app's first load. They are one chunk on purpose: Metro moves
// whatever two chunks share, such as zod, back into the first load.
export { FirstRunScreen } from './auth/FirstRunScreen';
export { DoorKioskScreen } from './door/DoorKioskScreen';
export { ComposeScreen } from './member/ComposeScreen';
export { EditProfileScreen } from './member/EditProfileScreen';
export { MyBookingsScreen } from './member/MyBookingsScreen';
export { PostDetailScreen } from './member/PostDetailScreen';
export { AnnounceScreen } from './staff/AnnounceScreen';
export { CatalogScreen } from './staff/CatalogScreen';
export { ClassEditorScreen } from './staff/ClassEditorScreen';
export { DeletionsScreen } from './staff/DeletionsScreen';
export { DeskSaleScreen } from './staff/DeskSaleScreen';
export { DoorsScreen } from './staff/DoorsScreen';
export { EditClassScreen } from './staff/EditClassScreen';
export { EntriesScreen } from './staff/EntriesScreen';
export { MemberFileScreen } from './staff/MemberFileScreen';
export { MembersScreen } from './staff/MembersScreen';
export { PostReviewScreen } from './staff/PostReviewScreen';
export { RosterScreen } from './staff/RosterScreen';
