import { ClassDetailScreen } from '@screens/member/ClassDetailScreen';
import { ScheduleScreen } from '@screens/member/ScheduleScreen';

import { deferred } from './deferred';
import { defineScreen } from './defineScreen';

export const scheduleRoutes = {
  Schedule: defineScreen({ path: 'schedule', title: 'schedule.title', component: ScheduleScreen }),
  ClassDetail: defineScreen({
    path: 'classes/:id',
    title: 'schedule.class',
    component: ClassDetailScreen,
  }),
  MyBookings: defineScreen({
    path: 'bookings',
    title: 'booking.mine.title',
    component: deferred('MyBookingsScreen'),
  }),
};
