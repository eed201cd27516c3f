import { MagicLinkScreen } from '@screens/auth/MagicLinkScreen';
import { AccessScreen } from '@screens/member/AccessScreen';
import { MissingScreen } from '@screens/MissingScreen';

import { deferred } from './deferred';
import { defineScreen } from './defineScreen';

export const entryRoutes = {
  Access: defineScreen({ path: 'access', title: 'access.title', component: AccessScreen }),
  MagicLink: defineScreen({
    path: 'sign-in',
    title: 'auth.signIn',
    component: MagicLinkScreen,
    audience: 'public',
  }),
  DoorKiosk: defineScreen({
    path: 'door',
    title: 'door.title',
    component: deferred('DoorKioskScreen'),
    audience: 'public',
  }),
  Missing: defineScreen({
    path: '*',
    title: 'navigation.missing.title',
    component: MissingScreen,
    audience: 'public',
  }),
};
