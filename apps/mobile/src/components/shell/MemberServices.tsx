import { useAccessSync } from '@hooks/useAccess';
import { useOpenPayments } from '@hooks/useCheckout';
import { useLanguageSync } from '@hooks/useLanguageSync';
import { useLive } from '@hooks/useLive';
import { useMeSync } from '@hooks/useMe';
import { usePush } from '@hooks/usePush';
import { useReminders } from '@hooks/useReminders';
import { useScheduleSync } from '@hooks/useScheduleSync';
import { useDeferredScreens } from '@routes/deferred';

/** Work that runs, whatever the screen, while a member is signed in and past the lock. */
export function MemberServices(): null {
  useMeSync();
  useAccessSync();
  useScheduleSync();
  useLive();
  useLanguageSync();
  useOpenPayments();
  usePush();
  useReminders();
  useDeferredScreens();
  return null;
}
