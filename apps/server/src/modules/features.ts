import type { Routes } from '../plugins/route';
import { authRoutes } from './auth/routes';
import { bookingRoutes } from './bookings/routes';
import { calendarRoutes } from './calendar/routes';
import { catalogRoutes } from './catalog/routes';
import { centerRoutes } from './center/routes';
import { communityRoutes } from './community/routes';
import { doorRoutes } from './door/routes';
import { liveRoutes } from './live/routes';
import { mediaRoutes } from './media/routes';
import { memberRoutes } from './members/routes';
import { notificationRoutes } from './notifications/routes';
import { passRoutes } from './passes/routes';
import { profileRoutes } from './profile/routes';
import { scheduleRoutes } from './schedule/routes';
import { timetableRoutes } from './timetable/routes';

export const FEATURES: Routes[] = [
  authRoutes,
  bookingRoutes,
  calendarRoutes,
  catalogRoutes,
  centerRoutes,
  communityRoutes,
  doorRoutes,
  liveRoutes,
  mediaRoutes,
  memberRoutes,
  notificationRoutes,
  passRoutes,
  profileRoutes,
  scheduleRoutes,
  timetableRoutes,
];
