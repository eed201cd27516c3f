import { access } from './access';
import { auth } from './auth';
import { booking } from './booking';
import { common } from './common';
import { community } from './community';
import { desk } from './desk';
import { door } from './door';
import { errors } from './errors';
import { home } from './home';
import { inbox } from './inbox';
import { lock } from './lock';
import { navigation } from './navigation';
import { preferences } from './preferences';
import { profile } from './profile';
import { schedule } from './schedule';
import { shop } from './shop';
import { staff } from './staff';
import { ui } from './ui';

export const ca = {
  access,
  auth,
  booking,
  common,
  community,
  desk,
  door,
  errors,
  home,
  inbox,
  lock,
  navigation,
  preferences,
  profile,
  schedule,
  shop,
  staff,
  ui,
};
