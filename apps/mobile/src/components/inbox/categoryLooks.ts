import type { NotificationCategory } from '@center/core/contracts';

import type { IconName } from '@components/ui/Icon';
import type { Tone } from '@constants/theme';

export const CATEGORY_LOOKS: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  class: { icon: 'calendar', tone: 'brand' },
  schedule_change: { icon: 'swap-horizontal', tone: 'warning' },
  announcement: { icon: 'megaphone', tone: 'info' },
  community: { icon: 'people', tone: 'accent' },
};
