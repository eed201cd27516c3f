import { StaffScreen } from '@screens/staff/StaffScreen';

import { deferred } from './deferred';
import { defineScreen } from './defineScreen';

export const staffRoutes = {
  Staff: defineScreen({
    path: 'staff',
    title: 'staff.title',
    component: StaffScreen,
    audience: 'staff',
  }),
  ClassEditor: defineScreen({
    path: 'staff/classes/new',
    title: 'staff.editor.newTitle',
    component: deferred('ClassEditorScreen'),
    audience: 'staff',
  }),
  EditClass: defineScreen({
    path: 'staff/classes/:id/edit',
    title: 'staff.editor.editTitle',
    component: deferred('EditClassScreen'),
    audience: 'staff',
  }),
  Roster: defineScreen({
    path: 'staff/classes/:id',
    title: 'staff.roster.title',
    component: deferred('RosterScreen'),
    audience: 'staff',
  }),
  Announce: defineScreen({
    path: 'staff/announce',
    title: 'staff.announce.title',
    component: deferred('AnnounceScreen'),
    audience: 'staff',
  }),
  Members: defineScreen({
    path: 'staff/members',
    title: 'desk.members.title',
    component: deferred('MembersScreen'),
    audience: 'staff',
  }),
  MemberFile: defineScreen({
    path: 'staff/members/:id',
    title: 'desk.file.title',
    component: deferred('MemberFileScreen'),
    audience: 'staff',
  }),
  DeskSale: defineScreen({
    path: 'staff/sell',
    title: 'desk.sale.title',
    component: deferred('DeskSaleScreen'),
    audience: 'staff',
  }),
  Entries: defineScreen({
    path: 'staff/entries',
    title: 'desk.entries.title',
    component: deferred('EntriesScreen'),
    audience: 'staff',
  }),
  Deletions: defineScreen({
    path: 'staff/deletions',
    title: 'desk.deletions.title',
    component: deferred('DeletionsScreen'),
    audience: 'staff',
  }),
  Catalog: defineScreen({
    path: 'staff/catalog',
    title: 'desk.catalog.title',
    component: deferred('CatalogScreen'),
    audience: 'staff',
  }),
  Doors: defineScreen({
    path: 'staff/doors',
    title: 'desk.doors.title',
    component: deferred('DoorsScreen'),
    audience: 'staff',
  }),
};
