import { AccountScreen } from '@screens/member/AccountScreen';
import { DashboardScreen } from '@screens/member/DashboardScreen';
import { NotificationsScreen } from '@screens/member/NotificationsScreen';
import { PreferencesScreen } from '@screens/member/PreferencesScreen';
import { ReceiptScreen } from '@screens/member/ReceiptScreen';
import { ShopScreen } from '@screens/member/ShopScreen';

import { deferred } from './deferred';
import { defineScreen } from './defineScreen';

export const accountRoutes = {
  Home: defineScreen({ path: 'home', title: 'home.title', component: DashboardScreen }),
  Profile: defineScreen({ path: 'profile', title: 'profile.title', component: AccountScreen }),
  EditProfile: defineScreen({
    path: 'profile/edit',
    title: 'profile.edit',
    component: deferred('EditProfileScreen'),
  }),
  Shop: defineScreen({ path: 'shop', title: 'shop.title', component: ShopScreen }),
  Receipt: defineScreen({
    path: 'receipts/:id',
    title: 'shop.receipt.title',
    component: ReceiptScreen,
  }),
  Notifications: defineScreen({
    path: 'notifications',
    title: 'inbox.title',
    component: NotificationsScreen,
  }),
  Preferences: defineScreen({
    path: 'preferences',
    title: 'preferences.title',
    component: PreferencesScreen,
  }),
};
